// Builds the server and the phone bundles, and fails if one contains development or test code.
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {DEMO_LOGINS, DEMO_PASSWORD} from './demo/logins';
import {runExpo} from './runExpo';

const BUNDLE_DIRECTORIES = [
  'server/dist',
  'app/dist/_expo/static/js/android',
  'app/dist/_expo/static/js/ios',
];
const FORBIDDEN_TEXTS = [
  DEMO_PASSWORD,
  ...Object.values(DEMO_LOGINS).flatMap(login => [login.email, login.displayName]),
];
const FORBIDDEN_SOURCE = /^(?!.*node_modules).*\b(dev|test|e2e|bench)\//;

function readFileByExtension(directory: string, extension: string): string {
  const fileName = readdirSync(directory).find(name => name.endsWith(extension));
  if (!fileName) {
    throw new Error(`directory ${directory} has no ${extension} file`);
  }
  return readFileSync(path.join(directory, fileName), 'utf8');
}

function checkBundle(directory: string): void {
  const code = readFileByExtension(directory, '.js');
  const {sources} = JSON.parse(readFileByExtension(directory, '.map')) as {sources: string[]};
  const findings = [
    ...FORBIDDEN_TEXTS.filter(text => code.includes(text)),
    ...sources.filter(source => FORBIDDEN_SOURCE.test(source)),
  ];
  if (findings.length > 0) {
    throw new Error(`${directory} contains ${findings.join(', ')}`);
  }
  console.log(`${directory}: ${sources.length} modules, none for development or tests`);
}

async function checkRelease(): Promise<void> {
  execFileSync('npm', ['run', 'build'], {stdio: 'inherit'});
  const exportArgs = 'export --platform android --platform ios --no-bytecode --source-maps';
  await runExpo('app', 'https://till.example.com', exportArgs.split(' '));
  BUNDLE_DIRECTORIES.forEach(checkBundle);
}

void checkRelease();
