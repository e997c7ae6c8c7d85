import { expect, test } from 'vitest';
import { createFakeShare } from '../../test/fakeShare';
import { createNativeSharing } from './sharing.adapter';

const GUIDE_URL = 'https://guide.example.org';
const LINK = { title: 'My plan', url: `${GUIDE_URL}/plan#1.abcde.f00d` };

test.each(['ios', 'android'])(
  'sends the link exactly once on %s',
  async platform => {
    const share = createFakeShare(platform, 'sharedAction');
    await createNativeSharing(share, platform, GUIDE_URL).shareLink(LINK);
    expect(share.sentItems).toEqual([LINK.url]);
  },
);

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'dismissed'],
])('maps %s to %s', async (action, expected) => {
  const sharing = createNativeSharing(
    createFakeShare('ios', action),
    'ios',
    GUIDE_URL,
  );
  expect(await sharing.shareLink(LINK)).toBe(expected);
});
