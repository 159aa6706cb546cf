import path from 'node:path';

import {runExpo} from '../../dev/runExpo';

export const API_PATH = '/api';
export const WEB_APP_DIRECTORY = path.join(__dirname, '../../dev/dist');

/** Exports the production bundle for the browser. SKIP_WEB_EXPORT=1 reuses the previous one. */
export default async function exportWebApp() {
  if (!process.env.SKIP_WEB_EXPORT) {
    await runExpo('dev', API_PATH, [
      'export',
      '--platform',
      'web',
      '--output-dir',
      WEB_APP_DIRECTORY,
    ]);
  }
}
