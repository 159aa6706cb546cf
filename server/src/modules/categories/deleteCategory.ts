import {eq} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {runTransaction} from '../../db/database';
import {getCategory, lockCategoryTree} from './categoryTree';
import {categories} from './tables';

/** A foreign key refuses it while the category has products or subcategories. */
export function deleteCategory({db, member}: MemberContext, id: string): Promise<void> {
  return runTransaction(db, async tx => {
    await lockCategoryTree(tx, member);
    await getCategory(tx, member, id);
    await tx.delete(categories).where(eq(categories.id, id));
  });
}
