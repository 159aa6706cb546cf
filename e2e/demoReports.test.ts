import {LIMITS, serializeAmount, sumDecimals} from '@plumtill/domain';
import {expect, it, onTestFinished} from 'vitest';

import {startBackend} from './support/backend';
import {logInToDemo} from './support/demo';

it("reconciles each demo branch's report with its ledger and its members", async () => {
  const backend = await startBackend();
  onTestFinished(() => backend.stop());
  const {api} = await logInToDemo(backend, 'owner');
  const {items: branches} = await api.listBranches({});
  expect(branches).toHaveLength(2);

  for (const {id: branchId} of branches) {
    const report = await api.getReport({from: '1970-01-01', to: '2999-12-31', branchId});
    const sales = await api.listLedgerEntries({branchId, kind: 'sale', limit: LIMITS.pageSize});
    const refunds = await api.listLedgerEntries({branchId, kind: 'refund', limit: LIMITS.pageSize});
    expect(report.saleCount).toBeGreaterThan(100);
    expect(sales.items).toHaveLength(report.saleCount);
    const sums = [
      sumDecimals([...sales.items, ...refunds.items], entry => entry.amount),
      sumDecimals(report.byMember, row => row.salesTotal),
      sumDecimals(report.byDay, row => row.salesTotal),
    ];
    expect(sums.map(serializeAmount)).toEqual(Array(3).fill(report.salesTotal));
  }
}, 180_000);
