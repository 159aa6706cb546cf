import {randomUUID} from 'node:crypto';

import {closeShiftSchema, openShiftSchema, serializeAmount, toDecimal} from '@plumtill/domain';

import type {ApiClient} from '../../src/services/api/apiClient';
import {
  createApiError,
  createPage,
  createValidationError,
  getEntity,
  parseInput,
} from './fakeResponses';
import type {FakeState} from './fakeState';

export function findOwnOpenShift({shifts, profile}: FakeState) {
  return [...shifts.values()].find(
    shift => shift.status === 'open' && shift.memberId === profile.member.id,
  );
}

export function createFakeShiftApi(state: FakeState): Partial<ApiClient> {
  const {shifts, profile} = state;
  return {
    async listShifts({memberId, status, ...query}) {
      const matches = [...shifts.values()].filter(
        shift => (!memberId || shift.memberId === memberId) && (!status || shift.status === status),
      );
      return createPage(matches.reverse(), query);
    },

    getShift: async id => getEntity(shifts, id),

    async openShift(input) {
      const {id = randomUUID(), branchId, openingFloat} = parseInput(openShiftSchema, input);
      if (shifts.has(id)) {
        return getEntity(shifts, id);
      }
      const openShift = findOwnOpenShift(state);
      if (openShift) {
        throw createApiError(409, 'shift_already_open', {shiftId: openShift.id});
      }
      shifts.set(id, {
        id,
        branchId,
        memberId: profile.member.id,
        memberName: profile.member.displayName,
        status: 'open',
        openedAt: new Date().toISOString(),
        closedAt: null,
        closedBy: null,
        closedByName: null,
        openingFloat,
        cashSales: '0.00',
        cashRefunds: '0.00',
        cashIn: '0.00',
        cashOut: '0.00',
        expectedCash: openingFloat,
        cardSales: '0.00',
        cardRefunds: '0.00',
        saleCount: 0,
        countedCash: null,
        difference: null,
        adjustedDifference: null,
        uncountedCash: '0.00',
        lateSaleCount: 0,
        note: null,
      });
      return getEntity(shifts, id);
    },

    async closeShift(id, input) {
      const {countedCash, note = null, expectedCash} = parseInput(closeShiftSchema, input);
      const shift = getEntity(shifts, id);
      if (shift.status !== 'open') {
        throw createApiError(409, 'shift_not_open');
      }
      if (expectedCash !== undefined && expectedCash !== shift.expectedCash) {
        throw createApiError(409, 'expected_cash_changed', {expectedCash: shift.expectedCash});
      }
      const difference = serializeAmount(toDecimal(countedCash).minus(shift.expectedCash));
      if (difference !== '0.00' && !note) {
        throw createValidationError({note: 'Say why the count differs'});
      }
      return Object.assign(shift, {
        status: 'closed',
        closedAt: new Date().toISOString(),
        closedBy: profile.member.id,
        closedByName: profile.member.displayName,
        countedCash,
        difference,
        adjustedDifference: difference,
        note,
      });
    },
  };
}
