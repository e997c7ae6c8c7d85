/** Prints the settings that app/build.gradle and the Podfile read, as JSON. */
import { getAppLinkHost, readBuildConfig } from './buildConfig.ts';

const { content, stores } = readBuildConfig('production');

console.log(
  JSON.stringify({
    appLinkHost: getAppLinkHost(content.url),
    appleTeamId: stores.appleTeamId,
  }),
);
