import {updateServerTimeOffset, useSessionStore} from '../../src/store/sessionStore';

const SERVER_TIME = new Date('2027-01-07T10:00:00Z');

afterEach(() => jest.useRealTimers());

it.each([
  ['a correct clock', '10:00:00.700', '10:00:00.900', 0],
  ['a response handled after an hour in the background', '10:00:00.700', '11:00:00', 0],
  ['a clock that is an hour slow', '09:00:00', '09:00:00.200', 3_599_800],
  ['a clock that is an hour fast', '11:00:00', '11:00:00.200', -3_598_000],
])('estimates the offset for %s', (_description, sentTime, receivedTime, expectedOffsetMs) => {
  useSessionStore.setState({serverTimeOffsetMs: 0});
  jest.useFakeTimers({now: Date.parse(`2027-01-07T${receivedTime}Z`)});

  updateServerTimeOffset(SERVER_TIME, Date.parse(`2027-01-07T${sentTime}Z`));

  expect(useSessionStore.getState().serverTimeOffsetMs).toBe(expectedOffsetMs);
});
