import type { Sharing } from '@boothwalk/shared/types';
import type { PlatformOSType, Share } from 'react-native';

export function createNativeSharing(
  shareModule: Pick<typeof Share, 'share'>,
  platform: PlatformOSType,
  guideUrl: string,
): Sharing {
  return {
    guideUrl,
    async shareLink({ title, url }) {
      // Android ignores `url`; iOS would send the link twice if `message` were also set.
      const content = platform === 'ios' ? { url } : { title, message: url };
      const { action } = await shareModule.share(content, {
        subject: title,
        dialogTitle: title,
      });
      return action === 'dismissedAction' ? 'dismissed' : 'shared';
    },
  };
}
