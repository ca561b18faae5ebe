import { expect, signInDemoMember, test } from './sceneTest';
import { API_URL } from '../support/environment';
import { pickPhotos } from '../support/images';

function getPhotoPath(fileName: string): string {
  return require.resolve(`@vendure/create/assets/images/${fileName}-unsplash.jpg`);
}

test(
  'listing editor',
  { tag: '@main' },
  async ({ createMember, openApp, language, t, capture }) => {
    const page = await openApp('/listings/new', {
      member: await createMember({ home: { lat: 31.95, lng: 35.92 } }),
    });
    const addPhoto = async (fileName: string): Promise<void> => {
      await page.getByRole('button', { name: t('media:addPhotos') }).click();
      await pickPhotos(page, [getPhotoPath(fileName)], () =>
        page.getByRole('button', { name: t('media:chooseFromGallery') }).click(),
      );
      await expect(page.getByRole('dialog')).toBeHidden();
    };
    await expect(page.getByText(t('editor:photos.invitation'))).toBeVisible();
    await capture(page, 'editor-empty');

    await addPhoto('chuttersnap-324234');
    await expect(page.getByText(t('editor:photos.cover'), { exact: true })).toBeVisible();
    // The first request is never answered, so its upload keeps running. Later ones fail.
    let requestCount = 0;
    await page.route(`${API_URL}/media`, (route) => requestCount++ > 0 && route.abort());
    await addPhoto('brandi-redd-104140');
    await addPhoto('zoltan-tasi-423051');
    await page
      .getByLabel(t('editor:title.label'))
      .fill(language === 'en' ? 'Nikkormat film camera' : 'كاميرا فيلم Nikkormat');
    await page.getByRole('radio', { name: t('editor:type.both') }).click();
    await page.getByLabel(t('editor:price')).fill('120');
    await page.getByRole('button', { name: t('editor:category.label') }).click();
    await page.getByRole('radio', { name: t('listings:categories.electronics') }).click();
    await page.getByRole('radio', { name: t('listings:conditions.good'), exact: true }).click();
    await page.getByRole('button', { name: t('editor:create.submit') }).click();
    await expect(page.getByText(t('editor:validation.wants'))).toBeVisible();
    await capture(page, 'editor-errors');

    await page.getByRole('button', { name: t('editor:photos.cover') }).click();
    await capture(page, 'editor-photo-actions');

    await page.reload();
    await expect(page.getByText(t('editor:draft.restored'))).toBeVisible();
    await capture(page, 'editor-draft');

    await page.getByText(t('editor:location.change'), { exact: true }).click();
    await expect(page.getByTestId('map-pin')).toBeVisible();
    await capture(page, 'editor-location');
  },
);

test('editing a listing', async ({ openApp, t, capture }) => {
  const page = await openApp('/mine', { member: await signInDemoMember('layla') });
  await page.getByText('Nikkormat film camera').click();
  await page.getByRole('button', { name: t('edit'), exact: true }).click();
  await page.getByLabel(t('editor:price'), { exact: true }).fill('110');
  await capture(page, 'editor-edit');

  await page.context().setOffline(true);
  await page.getByText(t('editor:location.privacy')).scrollIntoViewIfNeeded();
  await capture(page, 'editor-edit-offline');

  await page.getByRole('button', { name: t('close') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'editor-edit-unsaved');
});
