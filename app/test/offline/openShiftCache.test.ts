import {randomUUID} from 'node:crypto';

import {createTestDevice} from '../support/testDevice';

it('restores the open shift without a connection', async () => {
  const device = await createTestDevice();
  await device.openShift.refresh();
  device.setOnline(false);
  await device.restart();

  await device.openShift.refresh();

  expect(device.openShift.store.getState()).toEqual({status: 'ready', shift: device.shift});
});

it('is unavailable when nothing is stored and the server does not answer', async () => {
  const device = await createTestDevice();
  device.setOnline(false);

  await device.openShift.refresh();

  expect(device.openShift.store.getState()).toEqual({status: 'unavailable', shift: null});
});

it("ignores the close of another member's shift", async () => {
  const {openShift, shift} = await createTestDevice();
  openShift.applyShift(shift);

  openShift.applyShift({...shift, id: randomUUID(), memberId: randomUUID(), status: 'closed'});

  expect(openShift.store.getState().shift).toEqual(shift);
});

it('does not reopen a shift that is closed while a refresh is in flight', async () => {
  const {fake, openShift, shift} = await createTestDevice();
  openShift.applyShift(shift);
  fake.api.listShifts = async () => {
    openShift.applyShift({...shift, status: 'closed'});
    return {items: [shift], nextCursor: null};
  };

  await openShift.refresh();

  expect(openShift.store.getState().shift).toBeNull();
});
