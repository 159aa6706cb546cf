import type {openShiftSchema, Shift} from '@plumtill/domain';
import {sql} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {ConflictError} from '../../errors';
import {assertBranchActive} from '../branches/getBranch';
import {lockBranch} from '../branches/lockBranch';
import {getSalesWarehouseId} from '../warehouses/getWarehouse';
import {getShift} from './getShift';
import {shifts} from './tables';

export function openShift(
  context: MemberContext,
  input: z.output<typeof openShiftSchema>,
): Promise<Creation<Shift>> {
  const {member, now} = context;
  return createIdempotently(context, {
    id: input.id,
    entityName: 'shift',
    content: [member.id, input],
    load: (tx, id) => getShift(tx, member, id),
    create: async (tx, id) => {
      assertBranchActive(await lockBranch(tx, member, input.branchId, 'branchId'));
      await getSalesWarehouseId(tx, input.branchId);
      // The update changes nothing; it makes the statement return the shift that is already open.
      const [shift] = await tx
        .insert(shifts)
        .values({...input, id, businessId: member.businessId, memberId: member.id, openedAt: now})
        .onConflictDoUpdate({
          target: [shifts.branchId, shifts.memberId],
          targetWhere: sql`status = 'open'`,
          set: {status: 'open'},
        })
        .returning({id: shifts.id});
      if (shift && shift.id !== id) {
        throw new ConflictError(
          'shift_already_open',
          `memberId ${member.id} already has open shiftId ${shift.id}`,
          {shiftId: shift.id},
        );
      }
      return getShift(tx, member, id);
    },
  });
}
