import type { Sharing } from '@boothwalk/shared/types';

export function createBrowserSharing(
  browser: Pick<Navigator, 'clipboard'> & Partial<Pick<Navigator, 'share'>>,
  guideUrl: string,
): Sharing {
  return {
    guideUrl,
    pageFragment: {
      watchValue(onChange) {
        const reportFragment = (): void => onChange(location.hash.slice(1));
        reportFragment();
        addEventListener('hashchange', reportFragment);
        return () => removeEventListener('hashchange', reportFragment);
      },
      setValue: fragment =>
        history.replaceState(history.state, '', `#${fragment}`),
    },
    async shareLink(link) {
      if (!browser.share) {
        await browser.clipboard.writeText(link.url);
        return 'copied';
      }
      try {
        await browser.share(link);
        return 'shared';
      } catch (error) {
        if (error instanceof DOMException && error.name === 'AbortError') {
          return 'dismissed';
        }
        throw error;
      }
    },
  };
}
