import { expect, test } from 'vitest';
import { createFakeIosAuthorization } from '../../test/fakeIosAuthorization';
import { createIosPermission } from './iosPermission.adapter';

const DETERMINED_STATUSES = [
  ['granted', 'granted'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
  ['disabled', 'blocked'],
];

function createPermission(status) {
  const device = createFakeIosAuthorization(status);
  const permission = createIosPermission(
    device.geolocation,
    device.permissions,
  );
  return { device, permission };
}

async function createExpiredPermission() {
  const { device, permission } = createPermission('notDetermined');
  const request = permission.requestPermission();
  device.answerPrompt('granted');
  await request;
  device.expireAllowOnce();
  return { device, permission };
}

test.each([['notDetermined', 'undetermined'], ...DETERMINED_STATUSES])(
  'a check maps %s to %s',
  async (status, expected) => {
    const { permission } = createPermission(status);
    expect(await permission.checkPermission()).toBe(expected);
  },
);

test.each(DETERMINED_STATUSES)(
  'a request maps %s to %s',
  async (status, expected) => {
    const { permission } = createPermission(status);
    expect(await permission.requestPermission()).toBe(expected);
  },
);

test('a check does not prompt after "Allow Once" expires', async () => {
  const { device, permission } = await createExpiredPermission();
  expect(await permission.checkPermission()).toBe('undetermined');
  expect(device.isPromptVisible()).toBe(false);
});

test('a request prompts again after "Allow Once" expires', async () => {
  const { device, permission } = await createExpiredPermission();
  void permission.requestPermission();
  expect(device.isPromptVisible()).toBe(true);
});

test('concurrent requests both resolve', async () => {
  const { device, permission } = createPermission('notDetermined');
  const requests = [
    permission.requestPermission(),
    permission.requestPermission(),
  ];
  device.answerPrompt('granted');
  expect(await Promise.all(requests)).toEqual(['granted', 'granted']);
});
