import type {Profile} from '@plumtill/domain';
import {eq} from 'drizzle-orm';

import type {Executor} from '../../db/database';
import {requireValue} from '../../errors';
import {businesses} from '../business/tables';
import {serializeMember} from '../members/serializeMember';
import {members} from '../members/tables';

export async function getProfile(db: Executor, memberId: string, now: string): Promise<Profile> {
  const [row] = await db
    .select({member: members, business: businesses})
    .from(members)
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(eq(members.id, memberId));
  const {member, business} = requireValue(row, `member ${memberId}`);
  return {member: serializeMember(member, now), business};
}
