import {exec} from 'node:child_process';
import {promisify} from 'node:util';

import {expect, it} from 'vitest';

import {runStress} from '../bench/stress/runStress';
import {runWithCleanup} from '../bench/support/cleanup';

it(
  'keeps every acknowledged write and every invariant through kills',
  {timeout: 180_000},
  async () => {
    await promisify(exec)('npm run build');
    const {counts, failures} = await runWithCleanup(registerCleanup =>
      runStress(registerCleanup, {operationCount: 800, killCount: 2, clientCount: 12, seed: 1}),
    );
    expect(failures).toEqual([]);
    expect(counts.acknowledged).toBeGreaterThan(400);
    expect(counts.retried).toBeGreaterThan(0);
  },
);
