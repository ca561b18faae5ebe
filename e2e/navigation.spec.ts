import { expect, test } from './support/test';

test('a guest who opens a link to a member screen sees Welcome', async ({ openApp }) => {
  const page = await openApp('/chats');

  await expect(page).toHaveURL('/welcome');
});

test('a member without a location sees Set location first', async ({ createMember, openApp }) => {
  const page = await openApp('/chats', { member: await createMember({ home: null }) });

  await expect(page).toHaveURL('/set-location');
});

test('a member who opens a guest screen sees Browse', async ({ createMember, openApp }) => {
  const page = await openApp('/sign-in', { member: await createMember() });

  await expect(page.getByRole('tab', { name: 'Browse', selected: true })).toBeVisible();
});

test('a session that the server revoked leads to Sign in', async ({ createMember, openApp }) => {
  const member = await createMember();
  const headers = { Authorization: `Bearer ${member.tokens.refreshToken}` };
  await member.api.post('/auth/logout', undefined, { headers });

  const page = await openApp('/', { member });

  await expect(page).toHaveURL('/sign-in');
});

test('an unknown link offers the way back to Browse', async ({ createMember, openApp }) => {
  const page = await openApp('/no-such-page', { member: await createMember() });

  await page.getByRole('button', { name: 'Back to Basta' }).click();

  await expect(page.getByRole('tab', { name: 'Browse', selected: true })).toBeVisible();
});

test('a tapped notification closes the open sheet', async ({ createMember, openApp }) => {
  const page = await openApp('/profile', { member: await createMember() });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });

  await page.evaluate(() => {
    const targetId = crypto.randomUUID();
    window.fakePush.openNotification({ id: '1', kind: 'message', targetId, title: '', body: '' });
  });

  await expect(page.getByRole('dialog')).toBeHidden();
});
