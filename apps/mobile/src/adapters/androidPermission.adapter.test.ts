import { expect, test } from 'vitest';
import { createFakePermissionsAndroid } from '../../test/fakePermissionsAndroid';
import { createAndroidPermission } from './androidPermission.adapter';

function createPermission(answer) {
  const device = createFakePermissionsAndroid(answer);
  return { device, permission: createAndroidPermission(device) };
}

test('a check on a fresh install is undetermined and does not prompt', async () => {
  const { device, permission } = createPermission('precise');
  expect(await permission.checkPermission()).toBe('undetermined');
  expect(device.getPromptCount()).toBe(0);
});

test.each([
  ['precise', 'granted'],
  ['approximate', 'granted'],
  ['deny', 'denied'],
])('the answer "%s" gives %s', async (answer, expected) => {
  const { permission } = createPermission(answer);
  expect(await permission.requestPermission()).toBe(expected);
});

test('a request includes precise location', async () => {
  const { device, permission } = createPermission('precise');
  await permission.requestPermission();
  expect(await device.check('android.permission.ACCESS_FINE_LOCATION')).toBe(
    true,
  );
});

test('a check counts an approximate grant as granted', async () => {
  const { permission } = createPermission('approximate');
  await permission.requestPermission();
  expect(await permission.checkPermission()).toBe('granted');
});

test('the second denial gives blocked', async () => {
  const { permission } = createPermission('deny');
  await permission.requestPermission();
  expect(await permission.requestPermission()).toBe('blocked');
});

test('prompts again after Settings resets a permanent denial', async () => {
  const { device, permission } = createPermission('deny');
  await permission.requestPermission();
  await permission.requestPermission();
  device.resetInSettings();
  await permission.requestPermission();
  expect(device.getPromptCount()).toBe(3);
});
