import {expect, openApp, test} from './support/fixtures';
import {generateEmail} from './support/shop';

test('the owner invites a user with a role, a changed permission and two branches', async ({
  page,
  shop,
  backend,
}) => {
  const {branch: harbour} = await shop.createBranch({name: 'Harbour'});
  const email = generateEmail();
  const getSwitch = (name: string) => page.getByRole('switch', {name});
  await openApp(page, shop.owner, '/users');
  await expect(page.getByText('No staff yet')).toBeVisible();
  await page.getByRole('button', {name: 'Invite user'}).click();

  await page.getByRole('textbox', {name: 'E-mail'}).fill(shop.owner.member.email);
  await getSwitch('High Street').click();
  await page.getByRole('button', {name: 'Send invite'}).click();
  await expect(page.getByText('Choose at least one branch')).toBeVisible();
  await getSwitch('High Street').click();
  await getSwitch('Harbour').click();
  await expect(getSwitch('See reports')).not.toBeChecked();
  await page.getByRole('tab', {name: 'Manager'}).click();
  await expect(getSwitch('See reports')).toBeChecked();
  await page.getByRole('tab', {name: 'Cashier'}).click();
  await getSwitch('Take returns').click();
  await page.getByRole('button', {name: 'Send invite'}).click();
  await expect(page.getByText('This e-mail address is already on your team')).toBeVisible();

  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByRole('button', {name: 'Send invite'}).click();
  const row = page.getByRole('button', {name: 'Cashier · 2 branches'});
  await expect(row).toContainText('Invite sent');
  expect((await shop.owner.api.listMembers({})).items[1]).toMatchObject({
    email,
    permissions: ['sell', 'refund'],
    branchIds: [shop.branch.id, harbour.id],
  });

  const firstLink = backend.mailer.getLatestLink(email).href;
  await row.click();
  await page.getByRole('button', {name: 'Resend invite'}).click();
  await expect.poll(() => backend.mailer.getLatestLink(email).href).not.toBe(firstLink);
});

test('a failed invite mail is reported, and can be resent', async ({page, shop, backend}) => {
  const {sendMail} = backend.mailer;
  backend.mailer.sendMail = () => {
    backend.mailer.sendMail = sendMail;
    return Promise.reject(new Error('connection refused'));
  };
  const email = generateEmail();
  await openApp(page, shop.owner, '/users/form');
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByRole('button', {name: 'Send invite'}).click();
  await expect(page.getByText("The user is saved, but the e-mail couldn't be sent.")).toBeVisible();
  await page.getByRole('button', {name: 'Resend invite'}).click();
  await expect(page.getByText(`Invite sent to ${email}`)).toBeVisible();
});

test('the owner grants a permission, then deactivates the user', async ({page, shop}) => {
  const cashier = await shop.createMember('cashier');
  const row = page.getByRole('button', {name: 'Chloe Cashier'});
  await openApp(page, shop.owner, '/users');
  await row.click();
  await page.getByRole('switch', {name: 'Give discounts'}).click();
  await page.getByRole('button', {name: 'Save user'}).click();
  await row.click();
  expect((await cashier.api.getProfile()).member.permissions).toEqual(['sell', 'discount']);
  await expect(page.getByRole('switch', {name: 'Give discounts'})).toBeChecked();

  await page.getByRole('button', {name: 'Deactivate user'}).click();
  await page.getByRole('button', {name: 'Deactivate', exact: true}).click();
  await expect(page.getByRole('button', {name: 'Reactivate user'})).toBeVisible();
  await expect(cashier.api.getProfile()).rejects.toMatchObject({status: 401});
});
