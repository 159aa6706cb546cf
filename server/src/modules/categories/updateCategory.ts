import type {Category, updateCategorySchema} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {runTransaction} from '../../db/database';
import {
  assertValidParent,
  getCategory,
  lockCategoryTree,
  matchCategorySubtree,
} from './categoryTree';
import {categories} from './tables';

/** Archiving and restoring apply to the subcategories too. Products are not affected. */
export function updateCategory(
  {db, member}: MemberContext,
  id: string,
  input: z.output<typeof updateCategorySchema>,
): Promise<Category> {
  return runTransaction(db, async tx => {
    await lockCategoryTree(tx, member);
    const storedCategory = await getCategory(tx, member, id);
    const category = {...storedCategory, ...input};
    const {name, parentId, archived} = category;
    await assertValidParent(tx, member, category);
    await tx.update(categories).set({name, parentId}).where(eq(categories.id, id));
    if (archived !== storedCategory.archived) {
      await tx.update(categories).set({archived}).where(matchCategorySubtree(categories.id, id));
    }
    return category;
  });
}
