import type {archivableQuerySchema, Category, Page} from '@plumtill/domain';
import {and, eq, not} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {defineKeyset} from '../../db/pagination';
import {categories} from './tables';

const keyset = defineKeyset('asc', {sequence: categories.sequence});

export function listCategories(
  {db, member}: MemberContext,
  query: z.output<typeof archivableQuerySchema>,
): Promise<Page<Category>> {
  const condition = and(
    eq(categories.businessId, member.businessId),
    query.includeArchived ? undefined : not(categories.archived),
  );
  return keyset.fetchPage(db.select().from(categories), condition, query);
}
