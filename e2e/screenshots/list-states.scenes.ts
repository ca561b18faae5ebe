import { EventEmitter, once } from 'node:events';

import { expect, signInDemoMember, test } from './sceneTest';
import { API_URL } from '../support/environment';

const LISTS = [
  { name: 'mine', pathname: '/mine', apiPath: '/listings/mine' },
  { name: 'chat-list', pathname: '/chats', apiPath: '/conversations' },
  { name: 'saved', pathname: '/saved', apiPath: '/favorites' },
  { name: 'matches', pathname: '/matches', apiPath: '/matches' },
  { name: 'notifications', pathname: '/notifications', apiPath: '/notifications' },
  { name: 'safety-blocked', pathname: '/blocked', apiPath: '/blocks' },
  { name: 'moderation', pathname: '/moderation', apiPath: '/moderation/reports' },
];

for (const { name, pathname, apiPath } of LISTS) {
  test(`${name} while loading, failing and offline`, async ({ createPage, t, capture }) => {
    const page = await createPage({ member: await signInDemoMember('hala') });
    const emitter = new EventEmitter();
    const failure = once(emitter, 'fail');
    await page.route(
      (url) => url.origin === API_URL && url.pathname === apiPath,
      (route) => failure.then(() => route.abort()),
    );
    await page.goto(pathname);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(page, `${name}-loading`);

    emitter.emit('fail');
    await expect(page.getByText(t('loadFailed'))).toBeVisible();
    await capture(page, `${name}-error`);

    await page.context().setOffline(true);
    await expect(
      page.getByText(t('offline.bar'), { exact: true }).filter({ visible: true }),
    ).toBeVisible();
    await capture(page, `${name}-offline`);
  });
}
