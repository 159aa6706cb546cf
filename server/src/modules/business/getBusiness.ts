import {eq} from 'drizzle-orm';

import type {Executor} from '../../db/database';
import {requireValue} from '../../errors';
import {businesses} from './tables';

export async function getBusiness(db: Executor, id: string) {
  const [business] = await db.select().from(businesses).where(eq(businesses.id, id));
  return requireValue(business, `business ${id}`);
}
