import type { ContentBundle } from '@boothwalk/shared/domain';
import { getAppLinkHost } from './buildConfig.ts';

interface StoreBuild {
  contentUrl: string;
  shippedBundle: Pick<ContentBundle, 'festival'>;
  /** The host that the native project is about to be built with. */
  appLinkHost: string;
}

/** Returns one message for each reason why the build must not go to a store. */
export function findStoreBuildProblems({
  contentUrl,
  shippedBundle,
  appLinkHost,
}: StoreBuild): string[] {
  const problems: string[] = [];
  if (new URL(contentUrl).protocol !== 'https:') {
    problems.push(
      `content.url is ${contentUrl}, but a store build needs an HTTPS address. Set it in config/production.yml.`,
    );
  }
  if (shippedBundle.festival?.isFictional) {
    problems.push(
      `festival/bundle.json is the fictional festival "${shippedBundle.festival.name}". Publish your festival, then run "npm run content -- ship".`,
    );
  }
  if (appLinkHost !== getAppLinkHost(contentUrl)) {
    problems.push(
      `The app link host is "${appLinkHost}", but content.url is ${contentUrl}. Run "bundle exec pod install" in apps/mobile/ios.`,
    );
  }
  return problems;
}
