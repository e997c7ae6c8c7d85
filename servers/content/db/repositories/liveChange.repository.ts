import type { LiveField } from '@boothwalk/shared/domain/draft';
import type { Database } from '../database';

export interface StoredLiveChange {
  /** The release that published the change. */
  version: number;
  field: LiveField;
  previousField: LiveField;
  /** `superseded` means that a later edit of the same field in the draft was published. */
  status: 'active' | 'undone' | 'superseded';
}

interface LiveChangeRow extends Pick<StoredLiveChange, 'version' | 'status'> {
  field_json: string;
  previous_field_json: string;
}

export class LiveChangeRepository {
  constructor(private readonly database: Database) {}

  /** The changes published after `timestamp`, oldest first. */
  listChanges(timestamp = ''): StoredLiveChange[] {
    const rows = this.database
      .prepare(
        `SELECT version, status, field_json, previous_field_json
         FROM live_changes JOIN releases USING (version) WHERE published_at > ? ORDER BY version`,
      )
      .all(timestamp) as LiveChangeRow[];
    return rows.map(row => ({
      version: row.version,
      status: row.status,
      field: JSON.parse(row.field_json),
      previousField: JSON.parse(row.previous_field_json),
    }));
  }

  saveChange({
    version,
    field,
    previousField,
    status,
  }: StoredLiveChange): void {
    this.database
      .prepare('INSERT OR REPLACE INTO live_changes VALUES (?, ?, ?, ?)')
      .run(
        version,
        JSON.stringify(field),
        JSON.stringify(previousField),
        status,
      );
  }
}
