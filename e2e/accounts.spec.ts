import {signIn, signOut, signUp} from './support/accountPage';
import {expect, openApp, test} from './support/fixtures';
import {clickDialogButton, fillFields, getAlert, getButton} from './support/locators';
import {generateEmail, PASSWORD} from './support/shop';

test('an owner signs in, picks a branch, switches it and signs out', async ({page, shop}) => {
  await shop.createBranch({name: 'Riverside', currency: 'EUR'});
  const {email} = shop.owner.member;
  await page.goto('/');
  await signIn(page, email, 'wrong password');
  await expect(getAlert(page, 'The e-mail address or password is wrong.')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue(email);

  await signIn(page, email.toUpperCase());
  await page.getByRole('button', {name: 'Riverside EUR'}).click();
  await expect(page.getByRole('button', {name: 'Sales today: €0.00'})).toBeVisible();
  await page.getByRole('button', {name: 'Riverside No open shift'}).click();
  await page.getByRole('button', {name: 'High Street GBP'}).click();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(page.getByRole('button', {name: 'Sales today: £0.00'})).toBeVisible();

  const token = await page.evaluate(() => localStorage.sessionToken);
  await signOut(page);
  const response = await page.request.get('/api/me', {headers: {authorization: `Bearer ${token}`}});
  expect(response.status()).toBe(401);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('query-cache');
});

test('signing up with a registered address says so and keeps the form', async ({page, shop}) => {
  await signUp(page, shop.owner.member.email);
  await expect(getAlert(page, 'already')).toBeVisible();
  await expect(page.getByLabel('Business name')).toHaveValue('Linen & Co');
});

test('a cashier joins by a pasted link, sees only permitted screens, and is signed out on deactivation', async ({
  page,
  shop,
  backend,
}) => {
  const {id, email} = await shop.owner.api.inviteMember({
    email: generateEmail(),
    role: 'cashier',
    branchIds: [shop.branch.id],
  });
  await page.goto('/');
  await getButton(page, 'I have an invite').click();
  await fillFields(page, {
    'Link from the e-mail': ` <${backend.mailer.getLatestLink(email)}> `,
    'Your name': 'Chloe Cashier',
    Password: PASSWORD,
  });
  await getButton(page, 'Accept invite').click();

  await expect(page.getByRole('button', {name: 'Your sales today: £0.00'})).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Sales/, /Sell/, /More/]);
  await expect(page.getByRole('button', {name: /Reports|Finance|Branches|Users/})).toHaveCount(0);
  await page.goto('/branches');
  await expect(page.getByRole('heading', {name: "You don't have access"})).toBeVisible();

  await shop.owner.api.updateMember(id, {active: false});
  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a forgotten password is reset through the mailed link', async ({page, shop, backend}) => {
  const {email} = shop.owner.member;
  await page.goto('/');
  await getButton(page, 'Forgot your password?').click();
  await expect(page.getByRole('heading', {name: 'Reset your password'})).toBeVisible();
  await fillFields(page, {'E-mail': email});
  await getButton(page, 'Send link').click();
  await expect(page.getByText('Check your inbox')).toBeVisible();

  await expect(() => backend.mailer.getLatestLink(email)).toPass();
  await page.goto(`/reset-password${backend.mailer.getLatestLink(email).search}`);
  await fillFields(page, {'New password': 'a new pass phrase'});
  await getButton(page, 'Change password').click();
  await signIn(page, email, 'a new pass phrase');
  await expect(page.getByRole('heading', {name: 'Hello, Olivia Owner'})).toBeVisible();
});

test('the owner renames the business and connects the online store', async ({page, shop}) => {
  await openApp(page, shop.owner, '/settings');
  await page.getByRole('button', {name: 'Linen & Co'}).click();
  await fillFields(page, {'Business name': 'Linen House'});
  await getButton(page, 'Close').click();
  await clickDialogButton(page, 'Keep editing');
  await getButton(page, 'Save name').click();
  await expect(page.getByRole('button', {name: 'Linen House'})).toBeVisible();

  await expect(page.getByText('Not connected')).toBeVisible();
  await getButton(page, 'Create store key').click();
  const storeKey = await page.getByTestId('store-key').innerText();
  await clickDialogButton(page, "I've saved it");
  await expect(page.getByText('Waiting for an order')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(storeKey);

  await page.request.post('/api/online-orders/inbound', {
    headers: {'x-store-key': storeKey},
    data: {externalId: 'W-1', customerName: 'Ada', lines: [{sku: 'A', qty: 1, unitPrice: '5.00'}]},
  });
  await page.reload();
  await expect(page.getByText('Connected', {exact: true})).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Open orders: 1').click();
  await expect(page.getByRole('button', {name: 'Ada'})).toBeVisible();
});
