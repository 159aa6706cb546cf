import {canViewAllShifts, type Page, type Shift, type shiftQuerySchema} from '@plumtill/domain';
import {and} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {matchOptional} from '../../db/conditions';
import {defineKeyset} from '../../db/pagination';
import {assertBusinessRow} from '../../db/tenancy';
import {matchBranchScope} from '../branches/getBranch';
import {members} from '../members/tables';
import {assertCanViewShiftsOf, selectShifts, serializeShift} from './getShift';
import {shifts} from './tables';

const keyset = defineKeyset('desc', {sequence: shifts.sequence});

export async function listShifts(
  context: MemberContext,
  query: z.output<typeof shiftQuerySchema>,
): Promise<Page<Shift>> {
  const {db, member} = context;
  if (query.memberId && query.memberId !== member.id) {
    await assertBusinessRow(db, member, members, 'member', query.memberId);
    assertCanViewShiftsOf(member, query.memberId);
  }
  const condition = and(
    await matchBranchScope(context, shifts, query.branchId),
    matchOptional(shifts.memberId, canViewAllShifts(member) ? query.memberId : member.id),
    matchOptional(shifts.status, query.status),
  );
  const page = await keyset.fetchPage(selectShifts(db), condition, query);
  return {...page, items: page.items.map(serializeShift)};
}
