import {normalizeSearchText, splitSearchTerms} from '@plumtill/domain';
import {and, like, type SQL} from 'drizzle-orm';
import {type ExtraConfigColumn, index, type PgColumn} from 'drizzle-orm/pg-core';

/** The value of a searchText column. */
export function buildSearchText(...parts: (string | null | undefined)[]): string {
  return normalizeSearchText(parts.filter(Boolean).join(' '));
}

export function createSearchIndex(name: string, searchTextColumn: ExtraConfigColumn) {
  return index(name).using('gin', searchTextColumn.op('gin_trgm_ops'));
}

/** Matches the rows that contain every word of search; no condition when search is blank. */
export function matchSearch(
  searchTextColumn: PgColumn,
  search: string | undefined,
): SQL | undefined {
  const patterns = splitSearchTerms(search ?? '').map(term => term.replace(/[\\%_]/g, '\\$&'));
  return and(...patterns.map(pattern => like(searchTextColumn, `%${pattern}%`)));
}
