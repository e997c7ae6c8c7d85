import type { Config } from './config.schema.ts';

export const APPLICATION_ID = 'org.boothwalk.app';

/** The files under /.well-known that let the guide's links open the installed app, by file name. */
export function createAppLinkFiles({
  appleTeamId,
  androidFingerprints,
}: Config['stores']): Record<string, object> {
  const appIDs = appleTeamId ? [`${appleTeamId}.${APPLICATION_ID}`] : [];
  const components = [{ '/': '/content/*', exclude: true }, { '/': '*' }];
  const target = {
    namespace: 'android_app',
    package_name: APPLICATION_ID,
    sha256_cert_fingerprints: androidFingerprints
      .split(/[\s,]+/)
      .filter(Boolean),
  };
  return {
    'apple-app-site-association': {
      applinks: { details: [{ appIDs, components }] },
    },
    'assetlinks.json': [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ],
  };
}
