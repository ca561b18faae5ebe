import type { FakePushControls } from '../fakes/fakePushService';

declare global {
  interface Window {
    fakePush: FakePushControls;
  }
}
