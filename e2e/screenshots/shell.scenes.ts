import { expect, test } from './sceneTest';

test('page not found', async ({ openApp, t, capture }) => {
  const page = await openApp('/no-such-page');
  await expect(page.getByText(t('shell:notFound.title'))).toBeVisible();
  await capture(page, 'shell-not-found');
});
