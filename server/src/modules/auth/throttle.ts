import {addMinutes} from 'date-fns/addMinutes';
import {and, eq, gt, gte, inArray, lte, or, sql} from 'drizzle-orm';

import type {PublicContext} from '../../context';
import type {Executor} from '../../db/database';
import {throttleCounters as counters} from './tables';

const WINDOW_MINUTES = 15;
/** Per window. The tills of one shop share an address, so its limit is higher. */
const MAX_ATTEMPT_COUNTS = {loginEmail: 10, loginAddress: 100, resetEmail: 3};

type ThrottleScope = keyof typeof MAX_ATTEMPT_COUNTS;
export type ThrottleSubjects = Partial<Record<ThrottleScope, string>>;

function listLimits(subjects: ThrottleSubjects) {
  return Object.entries(subjects).map(([scope, subject]) => ({
    key: `${scope}:${subject}`,
    maxAttemptCount: MAX_ATTEMPT_COUNTS[scope as ThrottleScope],
  }));
}

export async function isThrottled(
  {db, now}: PublicContext,
  subjects: ThrottleSubjects,
): Promise<boolean> {
  const limitConditions = listLimits(subjects).map(({key, maxAttemptCount}) =>
    and(eq(counters.key, key), gte(counters.attemptCount, maxAttemptCount)),
  );
  return (await db.$count(counters, and(gt(counters.expiresAt, now), or(...limitConditions)))) > 0;
}

export async function countAttempt(
  {db, now}: PublicContext,
  subjects: ThrottleSubjects,
): Promise<void> {
  const expiresAt = addMinutes(now, WINDOW_MINUTES).toISOString();
  await db.delete(counters).where(lte(counters.expiresAt, now));
  await db
    .insert(counters)
    .values(listLimits(subjects).map(({key}) => ({key, attemptCount: 1, expiresAt})))
    .onConflictDoUpdate({
      target: counters.key,
      set: {attemptCount: sql`${counters.attemptCount} + 1`},
    });
}

export async function clearAttempts(db: Executor, subjects: ThrottleSubjects): Promise<void> {
  const keys = listLimits(subjects).map(limit => limit.key);
  await db.delete(counters).where(inArray(counters.key, keys));
}
