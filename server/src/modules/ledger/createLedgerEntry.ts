import {
  type createLedgerEntrySchema,
  type LedgerEntry,
  serializeAmount,
  toDecimal,
} from '@plumtill/domain';
import {eq} from 'drizzle-orm';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import type {Transaction} from '../../db/database';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {requireValue} from '../../errors';
import {assertBranchActive, getBranch} from '../branches/getBranch';
import {appendLedgerEntries} from './appendLedgerEntries';
import {ledgerEntries} from './tables';

async function getLedgerEntry(tx: Transaction, id: string): Promise<LedgerEntry> {
  const [entry] = await tx.select().from(ledgerEntries).where(eq(ledgerEntries.id, id));
  return requireValue(entry, `ledger entry ${id}`);
}

export async function createLedgerEntry(
  context: MemberContext,
  input: z.output<typeof createLedgerEntrySchema>,
): Promise<Creation<LedgerEntry>> {
  const branch = await getBranch(context.db, context.member, input.branchId, 'branchId');
  const amount = serializeAmount(toDecimal(input.amount).times(input.kind === 'expense' ? -1 : 1));
  return createIdempotently(context, {
    id: input.id,
    entityName: 'ledger entry',
    content: input,
    load: getLedgerEntry,
    create: async (tx, id) => {
      assertBranchActive(branch);
      await appendLedgerEntries(tx, context, [{...input, id, amount}]);
      return getLedgerEntry(tx, id);
    },
  });
}
