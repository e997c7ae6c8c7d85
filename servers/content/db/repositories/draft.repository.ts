import type { DraftState } from '@boothwalk/shared/domain/deskApi';
import type { Draft } from '@boothwalk/shared/domain/draft';
import type { Database } from '../database';

export class DraftRepository {
  constructor(private readonly database: Database) {}

  getDraft(): DraftState {
    const row = this.database
      .prepare('SELECT revision, content_json FROM draft')
      .get() as {
      revision: number;
      content_json: string;
    };
    return { revision: row.revision, content: JSON.parse(row.content_json) };
  }

  /** Increments the revision. */
  saveDraft(content: Draft): DraftState {
    this.database
      .prepare(
        `INSERT INTO draft (id, revision, content_json) VALUES (1, 1, ?)
         ON CONFLICT DO UPDATE SET revision = revision + 1, content_json = excluded.content_json`,
      )
      .run(JSON.stringify(content));
    const { revision } = this.database
      .prepare('SELECT revision FROM draft')
      .get() as { revision: number };
    return { revision, content };
  }

  getStartVersion(): number {
    return (
      this.database.prepare('SELECT start_version FROM draft').get() as {
        start_version: number;
      }
    ).start_version;
  }

  setStartVersion(version: number): void {
    this.database.prepare('UPDATE draft SET start_version = ?').run(version);
  }
}
