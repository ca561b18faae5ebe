import { toPermissionStatus } from './toPermissionStatus';

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps %j to %s', (response, expectedStatus) => {
  expect(toPermissionStatus(response)).toBe(expectedStatus);
});
