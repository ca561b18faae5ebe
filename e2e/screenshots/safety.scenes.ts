import { expect, test } from './sceneTest';
import { createListing } from '../support/api';

test('report and block', async ({ createMember, openApp, language, t, capture }) => {
  const name = language === 'ar' ? 'عمر' : 'Omar';
  const listing = await createListing(await createMember({ displayName: name }));
  const page = await openApp(`/listings/${listing.id}`, { member: await createMember() });
  const menuButton = page.getByRole('button', { name: t('more') });

  await menuButton.click();
  await page.getByRole('button', { name: t('safety:report.titles.listing') }).click();
  await page.getByRole('radio', { name: t('safety:reasons.scam') }).click();
  await capture(page, 'safety-report');
  await page.getByRole('button', { name: t('safety:report.submit') }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await menuButton.click();
  await page.getByRole('button', { name: t('safety:block.action', { name }) }).click();
  const blockButton = page.getByRole('button', { name: t('safety:block.confirm'), exact: true });
  await expect(blockButton).toBeVisible();
  await capture(page, 'safety-block');
  await blockButton.click();
  await expect(page.getByText(t('safety:block.done', { name }))).toBeVisible();

  await page.goto('/blocked');
  await expect(page.getByText(name)).toBeVisible();
  await capture(page, 'safety-blocked-members');

  await page.getByRole('button', { name: t('safety:unblock.confirm') }).click();
  await expect(page.getByText(t('safety:blocked.emptyTitle'))).toBeVisible();
  await capture(page, 'safety-blocked-empty');
});
