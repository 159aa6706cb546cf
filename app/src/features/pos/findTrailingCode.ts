/** A shorter suffix of a search word could equal a SKU by chance. */
const MIN_SUFFIX_LENGTH = 6;
const TRAILING_GTIN = /\d{8,}$/;

/** The code that a scanner appended to searchText, or searchText itself if it is a code. */
export function findTrailingCode(
  searchText: string,
  findByCode: (code: string) => unknown,
): string | undefined {
  const text = searchText.trim();
  const suffixCount = Math.max(1, text.length - MIN_SUFFIX_LENGTH + 1);
  const suffixes = Array.from({length: suffixCount}, (_, index) => text.slice(index));
  return suffixes.find(suffix => findByCode(suffix)) ?? TRAILING_GTIN.exec(text)?.[0];
}
