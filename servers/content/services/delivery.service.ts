import type { ContentManifest } from '@boothwalk/shared/domain';
import { gunzipSync } from 'node:zlib';
import type { ReleaseRepository } from '../db/repositories/release.repository';

/** The response bodies of one release. */
export interface PreparedRelease {
  version: number;
  etag: string;
  manifest: string;
  bundle: Buffer;
  bundleGzip: Buffer;
}

export class DeliveryService {
  private latest: PreparedRelease | undefined;
  private isVersionChecked = false;

  constructor(private readonly releases: ReleaseRepository) {}

  /** Another process may publish, so the database is asked for its version, once per turn of the event loop. */
  getLatestRelease(): PreparedRelease {
    if (!this.isVersionChecked) {
      const version = this.releases.getLatestVersion();
      this.latest =
        this.latest?.version === version
          ? this.latest
          : this.prepareRelease(version);
      this.isVersionChecked = true;
      setImmediate(() => {
        this.isVersionChecked = false;
      });
    }
    if (!this.latest) {
      throw new Error('The releases table is empty');
    }
    return this.latest;
  }

  findRelease(version: number): PreparedRelease | undefined {
    const latest = this.getLatestRelease();
    return version === latest.version ? latest : this.prepareRelease(version);
  }

  private prepareRelease(version: number): PreparedRelease | undefined {
    const stored = this.releases.findCompressedBundle(version);
    if (!stored) {
      return undefined;
    }
    const manifest: ContentManifest = {
      version,
      bundleUrl: `bundles/${version}.json`,
      timeZone: stored.timeZone,
    };
    return {
      version,
      // Weak, because the gzipped and plain bodies share it.
      etag: `W/"${version}"`,
      manifest: JSON.stringify(manifest),
      bundle: gunzipSync(stored.gzip),
      bundleGzip: stored.gzip,
    };
  }
}
