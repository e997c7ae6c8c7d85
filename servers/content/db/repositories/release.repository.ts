import type { ContentBundle } from '@boothwalk/shared/domain';
import type { HistoryEntry } from '@boothwalk/shared/domain/deskApi';
import type { Draft } from '@boothwalk/shared/domain/draft';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Database } from '../database';

export interface Release {
  content: Draft;
  bundle: ContentBundle;
  author: string;
  summary: string;
}

export interface CompressedBundle {
  timeZone: string;
  gzip: Buffer;
}

interface ReleaseRow {
  author: string;
  summary: string;
  time_zone: string;
  content_gzip: Buffer;
  bundle_gzip: Buffer;
}

export class ReleaseRepository {
  private readonly selectLatestVersion;
  private readonly selectRelease;

  constructor(private readonly database: Database) {
    this.selectLatestVersion = database.prepare(
      'SELECT coalesce(max(version), 0) AS version FROM releases',
    );
    this.selectRelease = database.prepare(
      'SELECT * FROM releases WHERE version = ?',
    );
  }

  /** 0 for an empty database. */
  getLatestVersion(): number {
    return (this.selectLatestVersion.get() as { version: number }).version;
  }

  findRelease(version: number): Release | undefined {
    const row = this.selectRelease.get(version) as ReleaseRow | undefined;
    return (
      row && {
        author: row.author,
        summary: row.summary,
        content: JSON.parse(gunzipSync(row.content_gzip).toString()),
        bundle: JSON.parse(gunzipSync(row.bundle_gzip).toString()),
      }
    );
  }

  getLatestRelease(): Release {
    const release = this.findRelease(this.getLatestVersion());
    if (!release) {
      throw new Error('The releases table is empty');
    }
    return release;
  }

  findCompressedBundle(version: number): CompressedBundle | undefined {
    const row = this.selectRelease.get(version) as ReleaseRow | undefined;
    return row && { timeZone: row.time_zone, gzip: row.bundle_gzip };
  }

  insertRelease({ content, bundle, author, summary }: Release): void {
    this.database
      .prepare('INSERT INTO releases VALUES (?, ?, ?, ?, ?, ?, ?)')
      .run(
        bundle.version,
        bundle.publishedAt,
        author,
        summary,
        bundle.timeZone,
        gzipSync(JSON.stringify(content), { level: 1 }),
        gzipSync(JSON.stringify(bundle), { level: 9 }),
      );
  }

  /** Newest first. */
  listHistory(): HistoryEntry[] {
    const rows = this.database
      .prepare(
        `SELECT version, published_at AS publishedAt, author, summary, status
         FROM releases LEFT JOIN live_changes USING (version) ORDER BY version DESC`,
      )
      .all() as (Omit<HistoryEntry, 'canUndo'> & { status: string | null })[];
    return rows.map(({ status, ...entry }) => ({
      ...entry,
      canUndo: status === 'active',
    }));
  }
}
