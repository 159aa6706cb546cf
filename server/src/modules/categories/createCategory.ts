import type {Category, createCategorySchema} from '@plumtill/domain';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {assertValidParent, getCategory, lockCategoryTree} from './categoryTree';
import {categories} from './tables';

export function createCategory(
  context: MemberContext,
  input: z.output<typeof createCategorySchema>,
): Promise<Creation<Category>> {
  const {member} = context;
  return createIdempotently(context, {
    id: input.id,
    entityName: 'category',
    content: input,
    load: (tx, id) => getCategory(tx, member, id),
    create: async (tx, id) => {
      await lockCategoryTree(tx, member);
      await assertValidParent(tx, member, {...input, id});
      await tx.insert(categories).values({...input, id, businessId: member.businessId});
      return getCategory(tx, member, id);
    },
  });
}
