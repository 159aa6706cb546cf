import type {Category} from '@plumtill/domain';
import {and, eq, type SQL, sql} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

import type {AuthenticatedMember} from '../../context';
import type {Executor, Transaction} from '../../db/database';
import {createUnknownIdError, ValidationError} from '../../errors';
import {businesses} from '../business/tables';
import {categories} from './tables';

/** Pass fieldPath when id came from the request body. */
export async function getCategory(
  db: Executor,
  member: AuthenticatedMember,
  id: string,
  fieldPath?: string,
): Promise<Category> {
  const [category] = await db.select().from(categories).where(eq(categories.id, id));
  if (category?.businessId !== member.businessId) {
    throw createUnknownIdError('category', id, fieldPath);
  }
  return category;
}

/** Matches rootId and all its descendants. */
export function matchCategorySubtree(categoryIdColumn: PgColumn, rootId: string): SQL {
  return sql`${categoryIdColumn} = any(array(
    with recursive subtree (id) as (
      select ${rootId}::uuid
      union
      select child.id from categories child join subtree on child.parent_id = subtree.id
    )
    select id from subtree
  ))`;
}

/** Serializes a business's tree edits: two moves that are each valid can form a cycle together. */
export async function lockCategoryTree(
  tx: Transaction,
  member: AuthenticatedMember,
): Promise<void> {
  await tx
    .select()
    .from(businesses)
    .where(eq(businesses.id, member.businessId))
    .for('no key update');
}

export async function assertValidParent(
  tx: Transaction,
  member: AuthenticatedMember,
  {id, parentId, archived}: {id: string; parentId?: string | null; archived?: boolean},
): Promise<void> {
  if (!parentId) {
    return;
  }
  const parent = await getCategory(tx, member, parentId, 'parentId');
  const isOwnDescendant = and(eq(categories.id, parentId), matchCategorySubtree(categories.id, id));
  if (await tx.$count(categories, isOwnDescendant)) {
    throw new ValidationError(
      {parentId: "A category can't go under itself or one of its subcategories"},
      `parentId ${parentId} is in the subtree of categoryId ${id}`,
    );
  }
  if (parent.archived && !archived) {
    throw new ValidationError(
      {parentId: `${parent.name} is archived. Restore it first`},
      `parentId ${parentId} is archived`,
    );
  }
}
