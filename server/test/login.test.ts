import {describe, expect, it} from 'vitest';

import {countAttempt} from '../src/modules/auth/throttle';
import {createBusinessFixture, generateEmail, PASSWORD} from './support/fixtures';
import {extractLinkToken} from './support/mail';
import {setUpTestServer, START_TIME} from './support/testServer';

const testServer = setUpTestServer();
const NEW_PASSWORD = 'a new passphrase';

async function createAccount() {
  const {owner} = await createBusinessFixture(testServer);
  return {owner, email: owner.member.email};
}

async function getLoginStatus(email: string, password: string, remoteAddress = '192.0.2.1') {
  const request = {url: '/auth/login', payload: {email, password}, remoteAddress};
  return (await testServer.server.inject({method: 'POST', ...request})).statusCode;
}

async function failLogins(email: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    expect(await getLoginStatus(email, 'wrong', `198.51.100.${index}`)).toBe(401);
  }
}

function requestReset(email: string) {
  return testServer.createClient().send('POST', '/auth/request-password-reset', {email});
}

function resetPassword(token = extractLinkToken(testServer.sentMessages.at(-1))) {
  const input = {token, password: NEW_PASSWORD};
  return testServer.createClient().send('POST', '/auth/reset-password', input);
}

describe('login throttling', () => {
  it('blocks an account for 15 minutes after 10 failures from any addresses', async () => {
    const {email} = await createAccount();
    const other = await createAccount();
    await failLogins(email, 10);
    expect(await getLoginStatus(email.toUpperCase(), PASSWORD)).toBe(429);
    expect(await getLoginStatus(other.email, PASSWORD)).toBe(200);
    testServer.clock.advanceMinutes(15);
    await failLogins(email, 1);
    expect(await getLoginStatus(email, PASSWORD)).toBe(200);
  });

  it('treats an unknown account like a known one', async () => {
    const email = generateEmail();
    await failLogins(email, 10);
    expect(await getLoginStatus(email, 'wrong')).toBe(429);
  });

  it('restarts the count after a successful login', async () => {
    const {email} = await createAccount();
    await failLogins(email, 9);
    expect(await getLoginStatus(email, PASSWORD)).toBe(200);
    await failLogins(email, 2);
  });

  it('blocks a client address after 100 failures, whichever process counted them', async () => {
    const {email} = await createAccount();
    const loginAddress = '203.0.113.9';
    for (let index = 0; index < 99; index++) {
      await countAttempt({db: testServer.db, now: START_TIME}, {loginAddress});
    }
    expect(await getLoginStatus(generateEmail(), 'wrong', loginAddress)).toBe(401);
    expect(await getLoginStatus(email, PASSWORD, loginAddress)).toBe(429);
    expect(await getLoginStatus(email, PASSWORD)).toBe(200);
  });
});

describe('password reset', () => {
  it('replaces the password once, revokes all sessions and ends the throttling', async () => {
    const {owner, email} = await createAccount();
    await failLogins(email, 10);
    await requestReset(email);
    expect((await resetPassword()).status).toBe(204);
    expect((await resetPassword()).status).toBe(422);
    expect((await owner.send('GET', '/me')).status).toBe(401);
    expect(await getLoginStatus(email, PASSWORD)).toBe(401);
    expect(await getLoginStatus(email, NEW_PASSWORD)).toBe(200);
  });

  it('expires after an hour', async () => {
    const {email} = await createAccount();
    await requestReset(email);
    testServer.clock.advanceMinutes(60);
    expect((await resetPassword()).body.fieldErrors.token).toContain('has expired');
    expect(await getLoginStatus(email, PASSWORD)).toBe(200);
  });

  it('refuses an invite token', async () => {
    const {owner, branch} = await createBusinessFixture(testServer);
    await owner.post('/members', {email: generateEmail(), role: 'cashier', branchIds: [branch.id]});
    expect((await resetPassword()).status).toBe(422);
  });

  it('always answers 204, but mails only an account, at most 3 times per window', async () => {
    const {email} = await createAccount();
    testServer.sentMessages.length = 0;
    for (const recipient of [generateEmail(), email, email, email, email]) {
      expect((await requestReset(recipient)).status).toBe(204);
    }
    expect(testServer.sentMessages.map(message => message.to)).toEqual([email, email, email]);
  });
});
