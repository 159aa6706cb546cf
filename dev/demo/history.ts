import {hasPermission} from '@plumtill/domain';
import {addHours, max, startOfDay, subDays, subHours} from 'date-fns';

import type {DemoBusiness} from './business';
import {createDemoOrders, createDemoTransfers} from './pendingWork';
import {createDemoPurchase} from './purchases';
import {createRandom} from './random';
import {closeDemoShift, createDemoSale, returnDemoSale, type Till} from './trading';

export const DEMO_DAY_COUNT = 30;
const OPENING_HOUR = 9;
const SHIFT_HOUR_COUNT = 8;

/** Trades for DEMO_DAY_COUNT days up to the current time, and leaves today's shifts open. */
export async function createDemoHistory(
  business: DemoBusiness,
  setTime: (time: Date) => void,
): Promise<void> {
  const {apiUrl, owner, cashierTill, managerTill} = business;
  const random = createRandom(2027);
  const now = new Date();
  const stockedProducts = business.products.filter(product => product.trackStock);

  async function runShift(till: Till, startTime: Date, endTime: Date) {
    const shift = await till.client.openShift({branchId: till.branch.id, openingFloat: '150'});
    const saleCount = random.getInteger(4, 11);
    const intervalMs = (endTime.getTime() - startTime.getTime()) / (saleCount + 1);
    for (let saleIndex = 1; saleIndex <= saleCount; saleIndex++) {
      setTime(new Date(startTime.getTime() + saleIndex * intervalMs));
      const sale = await createDemoSale(till, random);
      if (hasPermission(till.member, 'refund') && random.getInteger(1, 20) === 1) {
        await returnDemoSale(till, sale);
      }
    }
    setTime(endTime);
    return shift;
  }

  for (let dayIndex = 0; dayIndex <= DEMO_DAY_COUNT; dayIndex++) {
    const isToday = dayIndex === DEMO_DAY_COUNT;
    const dayStart = startOfDay(subDays(now, DEMO_DAY_COUNT - dayIndex));
    const startTime = isToday
      ? max([dayStart, subHours(now, 4)])
      : addHours(dayStart, OPENING_HOUR);
    for (const till of [cashierTill, managerTill]) {
      setTime(startTime);
      if (dayIndex % 7 === 0) {
        const products = dayIndex === 0 ? stockedProducts : random.sampleItems(stockedProducts, 2);
        await owner.receivePurchase(
          (await createDemoPurchase(owner, random, till.warehouse.id, products)).id,
          {},
        );
        await owner.createLedgerEntry({
          branchId: till.branch.id,
          kind: 'expense',
          amount: '240',
          note: 'Weekly rent',
        });
      }
      const shift = await runShift(
        till,
        startTime,
        isToday ? now : addHours(startTime, SHIFT_HOUR_COUNT),
      );
      if (!isToday) {
        await closeDemoShift(till, random, shift);
      }
    }
  }

  await createDemoPurchase(
    owner,
    random,
    cashierTill.warehouse.id,
    random.sampleItems(stockedProducts, 2),
  );
  await createDemoTransfers(owner, random, managerTill.warehouse, cashierTill.warehouse);
  await createDemoOrders(owner, random, apiUrl, cashierTill.warehouse);
}
