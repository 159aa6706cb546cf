import {randomBytes} from 'node:crypto';

import {Client} from 'pg';

function getAdminUrl() {
  return process.env.ADMIN_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';
}

export async function executeAdminStatement(statement: string) {
  const client = new Client(getAdminUrl());
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database. Unless isDurable, a commit does not wait for the disk. */
export async function createTemporaryDatabase({isDurable = false} = {}) {
  const name = `plumtill_test_${randomBytes(6).toString('hex')}`;
  await executeAdminStatement(`create database ${name}`);
  if (!isDurable) {
    await executeAdminStatement(`alter database ${name} set synchronous_commit = off`);
  }
  const url = new URL(getAdminUrl());
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => executeAdminStatement(`drop database ${name} with (force)`),
  };
}
