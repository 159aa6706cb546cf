import {existsSync} from 'node:fs';

/** Reads .env from the working directory, if it exists. A variable that is already set wins. */
export default function loadEnvironmentFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
}
