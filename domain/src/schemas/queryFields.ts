import {z} from 'zod';

import {LIMITS} from '../limits';
import {createIntegerSchema, createTextSchema} from './inputFields';

export function createPageQuerySchema(maxPageSize: number) {
  return z.object({
    cursor: createTextSchema(LIMITS.noteLength).optional(),
    limit: createIntegerSchema(1, maxPageSize).default(LIMITS.defaultPageSize),
  });
}

export const pageQuerySchema = createPageQuerySchema(LIMITS.pageSize);
export type PageQuery = z.input<typeof pageQuerySchema>;

export const searchQuerySchema = createTextSchema(LIMITS.nameLength).optional();
export const booleanQuerySchema = z.union([z.boolean(), z.stringbool()]).optional();

/** A calendar date in the branch's time zone. */
export const localDateSchema = z.iso
  .date({error: 'Enter a date like 2027-01-31', abort: true})
  .refine(date => date >= '1970' && date < '3000', 'Enter a year from 1970 to 2999');

export const dateRangeCheck = z.refine<{from?: string; to?: string}>(
  ({from, to}) => !from || !to || from <= to,
  {path: ['to'], error: "The end date can't be before the start date"},
);
