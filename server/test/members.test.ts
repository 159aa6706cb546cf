import {randomUUID} from 'node:crypto';

import {describe, expect, it} from 'vitest';

import {createBusinessFixture, generateEmail, PASSWORD} from './support/fixtures';
import {extractLinkToken} from './support/mail';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();
const INVALID_LINK = {
  status: 422,
  body: {fieldErrors: {token: expect.stringContaining('has expired or was already used')}},
};

async function createInviteFixture() {
  const fixture = await createBusinessFixture(testServer);
  const input = {
    id: randomUUID(),
    email: generateEmail(),
    role: 'cashier',
    branchIds: [fixture.branch.id],
  };
  const invitee = await fixture.owner.post('/members', input);
  return {...fixture, input, invitee, token: extractLinkToken(testServer.sentMessages.at(-1))};
}

function acceptInvite(token: string) {
  const input = {token, password: PASSWORD, displayName: 'Amal'};
  return testServer.createClient().send('POST', '/auth/accept-invite', input);
}

describe('invites', () => {
  it('signs the invitee in with the bundle of the role', async () => {
    const {invitee, token, branch} = await createInviteFixture();
    expect(invitee).toMatchObject({inviteStatus: 'sent', authUserId: null});
    const {body: session} = await acceptInvite(token);
    expect(await testServer.createClient(session.token).get('/me')).toMatchObject({
      business: {name: 'Linen & Co'},
      member: {
        displayName: 'Amal',
        permissions: ['sell'],
        branchIds: [branch.id],
        inviteStatus: 'accepted',
      },
    });
  });

  it('sends one mail for a repeated request', async () => {
    const {owner, input} = await createInviteFixture();
    expect((await owner.send('POST', '/members', input)).status).toBe(200);
    expect(testServer.sentMessages.filter(message => message.to === input.email)).toHaveLength(1);
  });

  it('accepts one of concurrent requests, across the original and the resent link', async () => {
    const {owner, invitee, token} = await createInviteFixture();
    await owner.post(`/members/${invitee.id}/resend-invite`);
    const tokens = [token, token, extractLinkToken(testServer.sentMessages.at(-1))];
    const responses = await Promise.all(tokens.map(acceptInvite));
    expect(responses.map(response => response.status).sort()).toEqual([200, 422, 422]);
    expect(await acceptInvite(token)).toMatchObject(INVALID_LINK);
    expect(await owner.send('POST', `/members/${invitee.id}/resend-invite`)).toMatchObject({
      status: 409,
      body: {code: 'invalid_status', details: {status: 'accepted'}},
    });
  });

  it('expires after 7 days, and can then be resent', async () => {
    const {owner, invitee, token} = await createInviteFixture();
    testServer.clock.advanceMinutes(7 * 24 * 60);
    expect(await acceptInvite(token)).toMatchObject(INVALID_LINK);
    expect((await owner.get(`/members/${invitee.id}`)).inviteStatus).toBe('expired');
    expect((await owner.post(`/members/${invitee.id}/resend-invite`)).inviteStatus).toBe('sent');
    expect((await acceptInvite(extractLinkToken(testServer.sentMessages.at(-1)))).status).toBe(200);
  });

  it('refuses the link of a deactivated invitee', async () => {
    const {owner, invitee, token} = await createInviteFixture();
    await owner.patch(`/members/${invitee.id}`, {active: false});
    expect(await acceptInvite(token)).toMatchObject(INVALID_LINK);
  });

  it('refuses an e-mail address of a member or of another account, in any letter case', async () => {
    const {owner, input} = await createInviteFixture();
    const other = await createBusinessFixture(testServer);
    const getEmailError = async (email: string) => {
      const {body} = await owner.send('POST', '/members', {...input, id: randomUUID(), email});
      return body.fieldErrors.email;
    };
    expect(await getEmailError(` ${input.email.toUpperCase()} `)).toContain('already on your team');
    expect(await getEmailError(other.owner.member.email)).toContain('already has an account');
    expect(await owner.listAll('/members', {limit: 1})).toHaveLength(2);
  });
});

describe('PATCH /members/:id', () => {
  it('applies a permission to the next request', async () => {
    const {owner, branch, createMember} = await createBusinessFixture(testServer);
    const cashier = await createMember('cashier');
    const getLedger = () => cashier.send('GET', '/ledger', {branchId: branch.id});
    expect((await getLedger()).status).toBe(403);
    const permissions = ['view_finance', 'view_finance'];
    const member = await owner.patch(`/members/${cashier.member.id}`, {permissions});
    expect(member.permissions).toEqual(['view_finance']);
    expect((await getLedger()).status).toBe(200);
  });

  it('replaces the permissions with the bundle of a new role', async () => {
    const {owner, createMember} = await createBusinessFixture(testServer);
    const manager = await createMember('manager');
    const member = await owner.patch(`/members/${manager.member.id}`, {role: 'cashier'});
    expect(member).toMatchObject({role: 'cashier', permissions: ['sell']});
  });

  it('revokes the sessions of a deactivated member permanently', async () => {
    const {owner, createMember} = await createBusinessFixture(testServer);
    const cashier = await createMember('cashier');
    for (const active of [false, true]) {
      await owner.patch(`/members/${cashier.member.id}`, {active});
      expect((await cashier.send('GET', '/me')).status).toBe(401);
    }
  });
});

describe('a member with manage_users', () => {
  async function createEditorFixture() {
    const fixture = await createBusinessFixture(testServer);
    const editor = await fixture.createMember('cashier', {permissions: ['sell', 'manage_users']});
    const {branch: otherBranch} = await fixture.createBranch();
    const getUpdateStatus = async (id: string, input: object) =>
      (await editor.send('PATCH', `/members/${id}`, input)).status;
    return {...fixture, editor, otherBranch, getUpdateStatus};
  }

  it('grants no permission, role bundle or branch that they do not hold', async () => {
    const {editor, branch, otherBranch, getUpdateStatus} = await createEditorFixture();
    const input = {role: 'cashier', branchIds: [branch.id]};
    const invitee = await editor.post('/members', {...input, email: generateEmail()});
    const grants = [{permissions: ['refund']}, {role: 'manager'}, {branchIds: [otherBranch.id]}];
    for (const grant of grants) {
      const invite = {...input, email: generateEmail(), ...grant};
      expect((await editor.send('POST', '/members', invite)).status).toBe(403);
      expect(await getUpdateStatus(invitee.id, grant)).toBe(403);
    }
    expect(await editor.get(`/members/${invitee.id}`)).toEqual(invitee);
  });

  it('keeps an existing grant that they do not hold, but cannot reactivate it', async () => {
    const {createMember, getUpdateStatus} = await createEditorFixture();
    const {member} = await createMember('cashier', {permissions: ['refund']});
    expect(await getUpdateStatus(member.id, {permissions: ['refund', 'sell']})).toBe(200);
    expect(await getUpdateStatus(member.id, {active: false})).toBe(200);
    expect(await getUpdateStatus(member.id, {active: true})).toBe(403);
  });

  it('edits neither themselves, the owner nor a member of other branches', async () => {
    const {owner, editor, otherBranch, createMember, getUpdateStatus} = await createEditorFixture();
    const otherCashier = await createMember('cashier', {branchIds: [otherBranch.id]});
    for (const {member} of [editor, owner, otherCashier]) {
      expect(await getUpdateStatus(member.id, {active: false})).toBe(403);
    }
    const visibleMembers = await editor.listAll('/members');
    expect(visibleMembers.map(member => member.id)).toEqual([owner.member.id, editor.member.id]);
  });
});
