import {errorBodySchema} from '@plumtill/domain';
import fc from 'fast-check';
import {expect, it} from 'vitest';

import {setUpTestServer} from '../support/testServer';
import {buildInputArbitrary, recordIdArbitrary} from './inputArbitrary';
import {getInputSchema} from './routeSchemas';
import {ROUTE_TABLE, sendRouteRequest} from './routeTable';
import {createScenario} from './scenario';

/** Raise FUZZ_SEED_COUNT for a longer run. */
const SEED_COUNT = Number(process.env.FUZZ_SEED_COUNT ?? 1);
const REQUEST_COUNT = 30;
const INPUTLESS_REQUEST_COUNT = 4;
/** An earlier request has ended the state that the route needs. */
const FINAL_STATE_CODES = [
  'already_received',
  'invalid_status',
  'shift_not_open',
  'shift_already_open',
  'unauthenticated',
];

const testServer = setUpTestServer();

it.for(ROUTE_TABLE)(
  '%s answers valid and mutated input without a server error',
  {timeout: SEED_COUNT * 60_000},
  async ([route, permission, , example = {}]) => {
    const schema = getInputSchema(testServer.server, route);
    const requestArbitrary = fc.record({
      id: example.id
        ? fc.oneof(
            {arbitrary: fc.constant(example.id), weight: 12},
            recordIdArbitrary,
            fc.string({unit: 'binary', minLength: 3}),
          )
        : fc.constant(undefined),
      input: buildInputArbitrary(schema, example.input),
    });
    const numRuns =
      Object.keys(schema.properties).length > 0 ? REQUEST_COUNT : INPUTLESS_REQUEST_COUNT;

    let successCount = 0;
    for (let seed = 1; seed <= SEED_COUNT; seed++) {
      let scenario;
      for (const template of fc.sample(requestArbitrary, {seed, numRuns})) {
        scenario ??= await createScenario(testServer);
        const request = await scenario.resolveReferences(template).catch(async () => {
          // An earlier request can prevent new records, for example by archiving the branch.
          scenario = await createScenario(testServer);
          return scenario.resolveReferences(template);
        });
        const client =
          {store_key: scenario.store, owner: scenario.owner}[String(permission)] ??
          scenario.manager;
        const {status, body} = await sendRouteRequest(client, route, request);
        const description = `seed ${seed}, request ${JSON.stringify(template)}`;
        expect(status, description).toBeLessThan(500);
        if (status < 300) {
          successCount++;
        } else if (typeof body === 'object') {
          expect(errorBodySchema.safeParse(body).error, description).toBeUndefined();
          scenario = FINAL_STATE_CODES.includes(body.code) ? undefined : scenario;
        }
      }
    }
    expect(successCount, 'requests that passed the use case').toBeGreaterThan(0);
  },
);
