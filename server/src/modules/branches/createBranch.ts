import type {Branch, createBranchSchema} from '@plumtill/domain';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {getBranch} from './getBranch';
import {branches} from './tables';
import {updateHomeCurrency} from './updateHomeCurrency';

export function createBranch(
  context: MemberContext,
  input: z.output<typeof createBranchSchema>,
): Promise<Creation<Branch>> {
  const {member} = context;
  return createIdempotently(context, {
    id: input.id,
    entityName: 'branch',
    content: input,
    load: (tx, id) => getBranch(tx, member, id),
    create: async (tx, id) => {
      await tx.insert(branches).values({...input, id, businessId: member.businessId});
      await updateHomeCurrency(tx, member.businessId);
      return getBranch(tx, member, id);
    },
  });
}
