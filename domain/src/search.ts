import {normalizeDigits} from './typedNumber';

// Latin, Greek and Cyrillic accents, Arabic vowel marks and tatweel.
const DIACRITICS = /[\u0300-\u036F\u064B-\u065F\u0640]/g;
/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes letter case and accents. Apply it to both the query and the searched text. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text.normalize('NFKD').toLowerCase())
    .replace(DIACRITICS, '')
    .replace(UNDECOMPOSED_LETTER, letter => BASE_LETTERS[letter] ?? letter);
}

/** A text matches a query when it contains every term. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
