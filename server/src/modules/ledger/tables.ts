import {LEDGER_ENTRY_KINDS} from '@plumtill/domain';
import {index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {idColumn, sequenceColumn, sumColumn, timestampColumn} from '../../db/columns';
import {branchIdColumn} from '../branches/tables';

export const ledgerEntryKind = pgEnum('ledger_entry_kind', LEDGER_ENTRY_KINDS);

/** Append-only, enforced by a trigger. branchCounters.balance is the sum of a branch's entries. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    businessId: uuid().notNull(),
    branchId: branchIdColumn(),
    kind: ledgerEntryKind().notNull(),
    /** Positive for money in. */
    amount: sumColumn().notNull(),
    refId: uuid(),
    note: text(),
    /** For a sale, its soldAt. */
    createdAt: timestampColumn().notNull(),
  },
  table => [
    index('ledger_entries_branch_index').on(table.branchId, table.createdAt, table.sequence),
    index('ledger_entries_kind_index').on(
      table.branchId,
      table.kind,
      table.createdAt,
      table.sequence,
    ),
  ],
);
