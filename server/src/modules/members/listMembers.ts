import type {Member, Page} from '@plumtill/domain';
import {and, eq} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {defineKeyset, type PageRequest} from '../../db/pagination';
import {matchVisibleMembers} from './getMember';
import {serializeMember} from './serializeMember';
import {members} from './tables';

const keyset = defineKeyset('asc', {sequence: members.sequence});

export async function listMembers(
  {db, member, now}: MemberContext,
  query: PageRequest,
): Promise<Page<Member>> {
  const condition = and(eq(members.businessId, member.businessId), matchVisibleMembers(member));
  const page = await keyset.fetchPage(db.select().from(members), condition, query);
  return {...page, items: page.items.map(row => serializeMember(row, now))};
}
