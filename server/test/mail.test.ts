import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {type ParsedMail, simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {afterAll, beforeAll, beforeEach, describe, expect, it, vi} from 'vitest';

import {createSmtpMailer, type Mailer} from '../src/mailer';
import {createBusinessFixture, generateEmail, PASSWORD} from './support/fixtures';
import {extractLinkToken} from './support/mail';
import {setUpTestServer} from './support/testServer';

let receivedMessages: (ParsedMail & {recipients: string[]})[] = [];
let isRejectingMail = false;
let smtpMailer: Mailer;
const logLines: string[] = [];

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, {envelope}, callback) {
    const message = await simpleParser(stream);
    receivedMessages.push({...message, recipients: envelope.rcptTo.map(({address}) => address)});
    callback(
      isRejectingMail ? new Error(`${message.text.match(/https:\S+/)} is blocklisted`) : null,
    );
  },
});

const testServer = setUpTestServer({
  environment: {LOG_LEVEL: 'trace'},
  logStream: {write: line => logLines.push(line)},
  mailer: {sendMail: message => smtpMailer.sendMail(message)},
});

beforeAll(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const {port} = smtpServer.server.address() as AddressInfo;
  smtpMailer = createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mailFrom: 'till@example.com',
  });
});
beforeEach(() => {
  receivedMessages = [];
  isRejectingMail = false;
});
afterAll(() => new Promise<void>(resolve => smtpServer.close(resolve)));

async function createMailFixture(businessName = 'Linen & Co') {
  const fixture = await createBusinessFixture(testServer);
  await fixture.owner.patch('/business', {name: businessName});
  const input = {email: generateEmail(), role: 'cashier', branchIds: [fixture.branch.id]};
  const invitee = await fixture.owner.post('/members', input);
  return {...fixture, invitee, token: extractLinkToken(receivedMessages[0])};
}

describe('invite mail', () => {
  it('reaches the SMTP server with a link on PUBLIC_URL', async () => {
    const {invitee, token} = await createMailFixture();
    const [{recipients, from, subject, text}] = receivedMessages;
    expect(recipients).toEqual([invitee.email]);
    expect(from.text).toBe('till@example.com');
    expect(subject).toBe('Join Linen & Co on Plumtill');
    expect(text).toContain(`\nhttps://till.example.com/invite?token=${token}\n`);
  });

  it('reports a rejected mail as inviteStatus, until a resend succeeds', async () => {
    isRejectingMail = true;
    const {owner, invitee} = await createMailFixture();
    expect(invitee.inviteStatus).toBe('failed');
    expect((await owner.get(`/members/${invitee.id}`)).inviteStatus).toBe('failed');
    isRejectingMail = false;
    expect((await owner.post(`/members/${invitee.id}/resend-invite`)).inviteStatus).toBe('sent');
  });

  it('keeps a line break in the business name out of the headers', async () => {
    await createMailFixture('Linen\r\nBcc: other@example.com');
    expect(receivedMessages[0].bcc).toBeUndefined();
    expect(receivedMessages[0].recipients).toHaveLength(1);
  });
});

describe('link page', () => {
  it('leads into the app, escapes the business name, and leaves the token usable', async () => {
    const {token} = await createMailFixture('<b>Linen</b>');
    const page = await testServer.server.inject(`/invite?token=${token}`);
    expect(page.headers).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
    expect(page.body).toContain(`href="plumtill://invite?token=${token}"`);
    expect(page.body).toContain('Join &lt;b&gt;Linen&lt;/b&gt; on Plumtill');
    expect(page.body).not.toContain('<b>');
    const input = {token, password: PASSWORD, displayName: 'Amal'};
    await testServer.createClient().post('/auth/accept-invite', input);
    expect((await testServer.server.inject(`/invite?token=${token}`)).statusCode).toBe(410);
  });

  it.each(['/invite', '/invite?token=%3Cb%3E', '/reset-password?token=a&token=b'])(
    'explains the invalid link %s',
    async url => {
      const page = await testServer.server.inject(url);
      expect(page.statusCode).toBe(410);
      expect(page.body).toContain('<h1>This link no longer works</h1>');
    },
  );
});

it('writes no token, password or key to the log', async () => {
  isRejectingMail = true;
  const {owner, invitee, token, connectStore} = await createMailFixture();
  const client = testServer.createClient();
  const {email} = invitee;
  await testServer.server.inject(`/invite?token=${token}`);
  await testServer.server.inject(`/invite/?token=${token}`);
  await testServer.server.inject(`/invite%3Ftoken=${token}%`);
  await client.post('/auth/accept-invite', {token, password: PASSWORD, displayName: 'Amal'});
  await client.send('POST', '/auth/login', {email, password: 'mistyped password'});
  const session = await client.post('/auth/login', {email, password: PASSWORD});
  await testServer.server.inject({
    method: 'POST',
    url: '/auth/login',
    headers: {'content-type': 'application/json'},
    payload: `{"password": "${PASSWORD}"`,
  });
  await client.post('/auth/request-password-reset', {email});
  const resetToken = await vi.waitFor(() => extractLinkToken(receivedMessages[1]), 30_000);
  await testServer.server.inject(`/reset-password?token=${resetToken}`);
  const store = await connectStore();
  await store.send('POST', '/online-orders/inbound');

  // An unexpected database error quotes the statement's parameters and the row.
  await testServer.db.execute(
    'alter table auth_users add constraint failing check (false) not valid',
  );
  const reset = {token: resetToken, password: 'replacement password'};
  expect((await client.send('POST', '/auth/reset-password', reset)).status).toBe(500);
  await testServer.db.execute('alter table auth_users drop constraint failing');

  const log = logLines.join('');
  expect(log).toContain('is blocklisted');
  expect(log).toContain('violates check constraint');
  const passwords = [PASSWORD, 'mistyped password', reset.password, '$argon2'];
  const secrets = [...passwords, token, resetToken, owner.token, session.token, store.key];
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});
