import { expect, test } from './sceneTest';
import { createListing } from '../support/api';
import { createReport, grantModeratorRole } from '../support/moderation';

const texts = {
  en: { name: 'Fadi', title: 'Sealed iPhone 15', details: 'He wants a deposit before we meet.' },
  ar: { name: 'فادي', title: 'آيفون ١٥ بتغليفه', details: 'يطلب عربونًا قبل أن نلتقي.' },
};

test('moderation', async ({ createMember, openApp, language, t, capture }) => {
  const { name, title, details } = texts[language];
  const [reporter, seller] = [await createMember(), await createMember({ displayName: name })];
  const listing = await createListing(seller, { title, description: '' });
  await createReport(reporter, { targetType: 'user', targetId: seller.account.id, reason: 'spam' });
  const reportPath = await createReport(reporter, {
    targetType: 'listing',
    targetId: listing.id,
    reason: 'scam',
    details,
  });
  const moderator = await grantModeratorRole(await createMember({ displayName: 'Hala' }));
  const page = await openApp('/moderation', { member: moderator });
  await expect(page.getByRole('button', { name: title }).first()).toBeVisible();
  await capture(page, 'moderation-queue');

  await page.goto(reportPath);
  await expect(page.getByText(details)).toBeVisible();
  await capture(page, 'moderation-report');

  await moderator.api.post(`${reportPath}/remove-content`);
  await moderator.api.post(`${reportPath}/suspend-member`);
  await page.goto('/moderation');
  await page.getByRole('radio', { name: t('moderation:sections.suspended') }).click();
  await expect(page.getByText(t('moderation:actions.lift.label')).first()).toBeVisible();
  await capture(page, 'moderation-suspended');

  await page.getByRole('radio', { name: t('moderation:sections.log') }).click();
  await expect(page.getByText(t('moderation:auditActions.content_removed')).first()).toBeVisible();
  await capture(page, 'moderation-log');
});
