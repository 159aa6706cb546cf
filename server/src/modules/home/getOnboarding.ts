import {type Onboarding, ONBOARDING_STEP_KEYS} from '@plumtill/domain';
import {sql} from 'drizzle-orm';

import type {MemberContext} from '../../context';
import {prepareSql} from '../../db/statements';

const selectCompletion = prepareSql<
  {businessId: string},
  Record<(typeof ONBOARDING_STEP_KEYS)[number], boolean>
>(
  ({businessId}) => sql`select
    exists (select from branches where business_id = ${businessId}) as branch,
    exists (select from warehouses where business_id = ${businessId}) as warehouse,
    exists (select from categories where business_id = ${businessId}) as category,
    exists (select from products where business_id = ${businessId}) as product,
    exists (select from members where business_id = ${businessId} and role <> 'owner') as member`,
);

export async function getOnboarding({db, member}: MemberContext): Promise<Onboarding> {
  const [completion] = await selectCompletion(db, {businessId: member.businessId});
  return {steps: ONBOARDING_STEP_KEYS.map(key => ({key, completed: completion?.[key] ?? false}))};
}
