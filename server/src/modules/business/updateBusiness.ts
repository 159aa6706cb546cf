import type {Business, updateBusinessSchema} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {getBusiness} from './getBusiness';
import {businesses} from './tables';

export async function updateBusiness(
  {db, member}: MemberContext,
  input: z.output<typeof updateBusinessSchema>,
): Promise<Business> {
  await db.update(businesses).set(input).where(eq(businesses.id, member.businessId));
  return getBusiness(db, member.businessId);
}
