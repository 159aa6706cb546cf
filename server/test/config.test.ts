import {expect, it} from 'vitest';

import {parseConfig} from '../src/config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://till@db.example.com/plumtill',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Plumtill <till@example.com>',
  PUBLIC_URL: 'https://till.example.com/',
};

it('applies the defaults to missing and empty settings', () => {
  expect(parseConfig({...ENVIRONMENT, PORT: ''})).toMatchObject({
    publicUrl: 'https://till.example.com',
    host: '127.0.0.1',
    port: 3000,
    authRateLimitPerMinute: 30,
    trustedProxies: [],
    corsOrigins: [],
    logLevel: 'info',
  });
});

it('reads comma-separated lists', () => {
  const lists = {
    TRUST_PROXY: 'loopback, 10.0.0.0/8',
    CORS_ORIGINS: 'https://a.example/,http://localhost:8081',
  };
  expect(parseConfig({...ENVIRONMENT, ...lists})).toMatchObject({
    trustedProxies: ['loopback', '10.0.0.0/8'],
    corsOrigins: ['https://a.example', 'http://localhost:8081'],
  });
});

it('names every missing setting', () => {
  expect(() => parseConfig({})).toThrow(
    'DATABASE_URL is required; SMTP_URL is required; MAIL_FROM is required; PUBLIC_URL is required',
  );
});

it.each([
  [
    'DATABASE_URL',
    'mysql://till:secret@db.example.com',
    'must be a URL like postgres://user@host:5432/plumtill',
  ],
  ['MAIL_FROM', 'Plumtill', 'must be an e-mail address'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  [
    'TRUST_PROXY',
    'true',
    'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
  ],
])('names an invalid %s without its value', (name, value, message) => {
  expect(() => parseConfig({...ENVIRONMENT, [name]: value})).toThrow(
    new Error(`${name} ${message}`),
  );
});
