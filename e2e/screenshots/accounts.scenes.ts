import { expect, signInDemoMember, test } from './sceneTest';
import { API_URL } from '../support/environment';

test('welcome', { tag: '@main' }, async ({ openApp, t, capture }) => {
  const page = await openApp('/welcome');
  await expect(page.getByText(t('auth:welcome.title'))).toBeVisible();
  await capture(page, 'accounts-welcome');
});

test('register', { tag: '@main' }, async ({ openApp, t, capture }) => {
  const page = await openApp('/register');
  const submitButton = page.getByRole('button', { name: t('auth:register.submit') });
  await submitButton.click();
  await expect(page.getByText(t('auth:validation.nameRequired'))).toBeVisible();
  await capture(page, 'accounts-register-invalid');

  const values = {
    displayName: 'Layla',
    email: 'layla@example.com',
    password: 'long enough',
    confirmation: 'long enough',
  };
  for (const name of ['displayName', 'email', 'password', 'confirmation'] as const) {
    await page.getByLabel(t(`auth:fields.${name}`), { exact: true }).fill(values[name]);
  }
  await page.route(`${API_URL}/auth/register`, (route) => route.abort());
  await submitButton.click();
  await expect(page.getByText(t('errors:network_error'))).toBeVisible();
  await capture(page, 'accounts-register-unreachable');
});

test('sign in', async ({ openApp, t, capture }) => {
  const page = await openApp('/sign-in');
  await expect(page.getByText(t('auth:signIn.title'))).toBeVisible();
  await capture(page, 'accounts-sign-in');
});

test('password reset', async ({ openApp, t, capture }) => {
  const page = await openApp('/forgot-password?email=nobody@example.com');
  await expect(page.getByText(t('auth:forgot.subtitle'))).toBeVisible();
  await capture(page, 'accounts-forgot-password');

  await page.goto('/reset-password?email=nobody@example.com');
  await expect(page.getByText(t('auth:reset.title'))).toBeVisible();
  await capture(page, 'accounts-reset-password');
});

test('profile', { tag: '@main' }, async ({ openApp, t, capture }) => {
  const page = await openApp('/profile', { member: await signInDemoMember('layla') });
  await expect(page.getByText(t('profile:saved'))).toBeVisible();
  await capture(page, 'profile');

  await page.getByRole('button', { name: t('profile:signOut.action') }).click();
  await expect(page.getByText(t('profile:signOut.title'))).toBeVisible();
  await capture(page, 'profile-sign-out');

  await page.getByRole('button', { name: t('cancel') }).click();
  await page.getByRole('button', { name: t('profile:deleteAccount.action') }).click();
  await expect(page.getByText(t('profile:deleteAccount.title'))).toBeVisible();
  await capture(page, 'profile-delete-account');
});

for (const [name, titleKey] of [
  ['edit-profile', 'profile:edit.title'],
  ['change-password', 'profile:changePassword.title'],
  ['about', 'legal:about.title'],
  ['rules', 'legal:rules.title'],
  ['privacy', 'legal:privacy.title'],
] as const) {
  test(name, async ({ openApp, t, capture }) => {
    const page = await openApp(`/${name}`, { member: await signInDemoMember('layla') });
    await expect(page.getByRole('heading', { name: t(titleKey) })).toBeVisible();
    await capture(page, `profile-${name}`);
  });
}

test('sign in refused', async ({ openApp, t, capture }) => {
  const page = await openApp('/sign-in');
  await page.getByLabel(t('auth:fields.email')).fill('nobody@example.com');
  await page.getByLabel(t('auth:fields.password'), { exact: true }).fill('wrong password');
  await page.getByRole('button', { name: t('auth:signIn.submit'), exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'accounts-sign-in-refused');
});

test(
  'profile offline with the longest name',
  { tag: '@main' },
  async ({ createMember, openApp, t, capture }) => {
    const displayName = 'Abdulrahman Mohammed Al-Khatib Al-Husseini Jarrars';
    const page = await openApp('/profile', { member: await createMember({ displayName }) });
    await expect(page.getByText(displayName)).toBeVisible();
    await page.context().setOffline(true);
    await expect(page.getByText(t('offline.bar'))).toBeVisible();
    await capture(page, 'profile-offline-longest-name');
  },
);

test('edit profile sheets', async ({ openApp, t, capture }) => {
  const page = await openApp('/profile', { member: await signInDemoMember('layla') });
  await page.getByRole('button', { name: t('profile:edit.title') }).click();
  await page.getByRole('button', { name: t('profile:edit.addPhoto') }).click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await capture(page, 'profile-edit-photo');

  await page.getByRole('button', { name: t('cancel') }).click();
  await page.getByLabel(t('auth:fields.displayName')).fill('Layla H.');
  await page.getByRole('button', { name: t('back'), exact: true }).click();
  await expect(page.getByText(t('profile:edit.discardTitle'))).toBeVisible();
  await capture(page, 'profile-edit-discard');
});
