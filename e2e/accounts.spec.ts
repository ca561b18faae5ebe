import type { Page } from '@playwright/test';

import { createEmail, createListing, type Member, signInMember } from './support/api';
import { API_URL } from './support/environment';
import { createImage, pickPhotos } from './support/images';
import { waitForMail } from './support/mail';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'a brand new password';

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

async function fillField(page: Page, name: string, value: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(value);
}

async function submitSignIn(
  page: Page,
  credentials: Pick<Member, 'email' | 'password'>,
): Promise<void> {
  await fillField(page, 'E-mail', credentials.email);
  await fillField(page, 'Password', credentials.password);
  await pressButton(page, 'Sign in');
}

async function expectBrowse(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Browse', selected: true })).toBeVisible();
}

async function confirmProfileAction(
  page: Page,
  rowName: string,
  confirmLabel: string,
): Promise<void> {
  await pressButton(page, rowName);
  await page.getByRole('dialog').getByRole('button', { name: confirmLabel }).click();
  await expect(page).toHaveURL('/welcome');
}

test('acceptance check 1: a new member sets a location and sees the empty state', async ({
  home,
  openApp,
}) => {
  const page = await openApp('/', { position: home });

  await pressButton(page, 'Register');
  await fillField(page, 'Display name', 'Layla');
  await fillField(page, 'E-mail', createEmail());
  await fillField(page, 'Password', NEW_PASSWORD);
  await fillField(page, 'Confirm password', NEW_PASSWORD);
  await pressButton(page, 'Register');
  await expect(page).toHaveURL('/set-location');
  await pressButton(page, 'Save location');

  await expect(page.getByText('Nothing nearby yet')).toBeVisible();
});

test('a member signs in with their address in another letter case', async ({
  createMember,
  openApp,
}) => {
  const { email, password } = await createMember();
  const page = await openApp('/sign-in');

  await submitSignIn(page, { email: `${email.toUpperCase()} `, password });

  await expectBrowse(page);
});

test('a sign-in that could not connect succeeds on retry', async ({ createMember, openApp }) => {
  const page = await openApp('/sign-in');
  await page.route(`${API_URL}/auth/login`, (route) => route.abort(), { times: 1 });
  await submitSignIn(page, await createMember());
  await expect(page.getByRole('alert')).toContainText("Can't connect");

  await pressButton(page, 'Try again');

  await expectBrowse(page);
});

test('the e-mailed code, typed in Arabic digits, resets the password', async ({
  createMember,
  openApp,
}) => {
  const { email, account } = await createMember();
  const page = await openApp('/sign-in');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  const [code = ''] = /\d{8}/.exec((await waitForMail(email)).body) ?? [];

  await fillField(
    page,
    'Code',
    code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit))),
  );
  await fillField(page, 'New password', NEW_PASSWORD);
  await fillField(page, 'Confirm password', NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');

  await expectBrowse(page);
  expect((await signInMember(email, NEW_PASSWORD)).account.id).toBe(account.id);
});

test('a password change signs the other device out', async ({ createMember, openApp }) => {
  const member = await createMember();
  const tablet = await openApp('/', { member: await signInMember(member.email, member.password) });
  await expectBrowse(tablet);
  const page = await openApp('/profile', { member });

  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', member.password);
  await fillField(page, 'New password', NEW_PASSWORD);
  await fillField(page, 'Confirm password', NEW_PASSWORD);
  await pressButton(page, 'Save password');

  await expect(tablet).toHaveURL('/sign-in');
  await expect(page).toHaveURL('/profile');
});

test('a new name and photo show on Profile', async ({ createMember, openApp }) => {
  const page = await openApp('/profile', { member: await createMember() });
  await pressButton(page, 'Edit profile');

  await pressButton(page, 'Add a photo');
  await pickPhotos(page, [await createImage()], () => pressButton(page, 'Choose from gallery'));
  await expect(page.getByText('Your photo is saved.')).toBeVisible();
  await fillField(page, 'Display name', 'ليلى حداد');
  await pressButton(page, 'Save');

  const header = page.getByRole('button', { name: 'ليلى حداد' });
  await expect(header.locator('img[src*="/media/"]')).toBeVisible();
});

test('an unsaved name is discarded only after a question', async ({ createMember, openApp }) => {
  const page = await openApp('/profile', { member: await createMember() });
  await pressButton(page, 'Edit profile');
  await fillField(page, 'Display name', 'Lulu');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('button', { name: 'Layla' })).toBeVisible();
});

test("the next member on a device finds nothing of the previous one's", async ({
  createMember,
  openApp,
}) => {
  const previousMember = await createMember({ displayName: 'Zumurrud' });
  await createListing(previousMember, { title: 'Copper kettle' });
  const page = await openApp('/mine', { member: previousMember });
  await expect(page.getByText('Copper kettle')).toBeVisible();
  await pressButton(page, 'Sell');
  await fillField(page, 'Title', 'Unfinished lamp');
  await pressButton(page, 'Close');
  await page.getByRole('tab', { name: 'Profile' }).click();

  await confirmProfileAction(page, 'Sign out', 'Sign out');

  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .not.toMatch(new RegExp(`Zumurrud|kettle|Unfinished|Token|${previousMember.account.id}`));
  await pressButton(page, 'Sign in');
  await submitSignIn(page, await createMember({ displayName: 'Omar' }));
  await pressButton(page, 'Sell');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('');
});

test('sign-out works offline', async ({ createMember, openApp }) => {
  const page = await openApp('/profile', { member: await createMember() });
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await page.context().setOffline(true);

  await confirmProfileAction(page, 'Sign out', 'Sign out');

  await expect(page.getByRole('button', { name: 'Register' })).toBeVisible();
});

test('a deleted account cannot sign in', async ({ createMember, openApp }) => {
  const member = await createMember();
  const page = await openApp('/profile', { member });

  await confirmProfileAction(page, 'Delete account', 'Delete my account');

  await pressButton(page, 'Sign in');
  await submitSignIn(page, member);
  await expect(page.getByRole('alert')).toHaveText('The e-mail or password is wrong.');
});

test('the web page deletes an account without the app', async ({ createMember, openApp }) => {
  const member = await createMember();
  const page = await openApp(`${API_URL}/delete-account`);

  await page.getByLabel('E-mail').fill(member.email);
  await page.getByLabel('Password').fill(member.password);
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  await expect(member.api.get('/account')).rejects.toMatchObject({ status: 401 });
});
