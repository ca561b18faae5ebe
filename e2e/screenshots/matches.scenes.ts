import { expect, signInDemoMember, test } from './sceneTest';

test('swap matches', { tag: '@main' }, async ({ openApp, t, capture }) => {
  const page = await openApp('/matches', { member: await signInDemoMember('layla') });
  await expect(page.getByText(t('matches:mutualIntro'))).toBeVisible();
  await capture(page, 'matches-list');

  await page.getByText(t('matches:mutualIntro')).hover();
  await page.mouse.wheel(0, 800);
  await capture(page, 'matches-list-scrolled');

  await page
    .getByRole('button', { name: t('matches:offer') })
    .first()
    .click();
  await expect(page.getByRole('checkbox', { checked: true })).toBeVisible();
  await capture(page, 'matches-offer');
});

test('no swap matches', async ({ createMember, openApp, t, capture }) => {
  const page = await openApp('/matches', { member: await createMember() });
  await expect(page.getByText(t('matches:empty.title'))).toBeVisible();
  await capture(page, 'matches-empty');
});
