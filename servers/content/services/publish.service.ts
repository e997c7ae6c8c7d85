import {
  DAY_MS,
  formatTimestamp,
  formatZoned,
  isEqualJson,
} from '@boothwalk/shared/domain';
import type {
  HistoryEntry,
  PublishResult,
} from '@boothwalk/shared/domain/deskApi';
import {
  buildBundle,
  diffDrafts,
  EditConflictError,
  formatNameList,
  getNextVersion,
  readLiveField,
  writeLiveField,
  type BuildResult,
  type Draft,
} from '@boothwalk/shared/domain/draft';
import type { ContentStore } from '../db/contentStore';
import type { StoredLiveChange } from '../db/repositories/liveChange.repository';
import type { Release } from '../db/repositories/release.repository';

/** Older live changes belong to last year's festival. */
const LIVE_CHANGE_LIFETIME_MS = 180 * DAY_MS;

export interface Clock {
  getTime(): number;
}

function summarizeChanges(before: Draft, after: Draft): string {
  return (
    formatNameList(diffDrafts(before, after).map(change => change.text)) ||
    'Published with no changes'
  );
}

export class PublishService {
  constructor(
    private readonly store: ContentStore,
    private readonly clock: Clock,
  ) {}

  getLiveRelease(): Release {
    return this.store.releases.getLatestRelease();
  }

  listHistory(): HistoryEntry[] {
    return this.store.releases.listHistory();
  }

  buildSuccessor(live: Release, content: Draft): BuildResult {
    return buildBundle(content, {
      // The system's clock, not the injected one: versions must rise even if that one is set back.
      version: getNextVersion(live.bundle.version, Date.now()),
      publishedAt: formatTimestamp(this.clock.getTime()),
      previousBundle: live.bundle,
    });
  }

  /** Every release is written here. The caller holds the transaction. */
  insertSuccessor(
    live: Release,
    release: Omit<Release, 'bundle'>,
  ): PublishResult {
    const { bundle, problems } = this.buildSuccessor(live, release.content);
    if (!bundle) {
      const errors = problems.filter(problem => problem.severity === 'error');
      throw new EditConflictError(
        errors.map(problem => problem.message).join(' '),
      );
    }
    this.store.releases.insertRelease({ ...release, bundle });
    return { version: bundle.version, summary: release.summary };
  }

  /** Lays the live changes published after `startVersion` over imported `content`. */
  applyActiveChanges(content: Draft, startVersion = 0): Draft {
    return this.listActiveChanges()
      .filter(change => change.version > startVersion)
      .reduce(
        (result, change) => writeLiveField(result, change.field),
        content,
      );
  }

  publishDraft(expectedRevision: number, author: string): PublishResult {
    return this.store.runTransaction(() => {
      const { content, revision } = this.store.drafts.getDraft();
      if (revision !== expectedRevision) {
        throw new EditConflictError(
          'The draft changed after you opened this review. Look it over again, then publish.',
        );
      }
      const live = this.getLiveRelease();
      const startVersion = this.store.drafts.getStartVersion();
      // Live changes are written to the draft too, so a difference is a later, deliberate edit.
      for (const change of this.listActiveChanges()) {
        const draftField = readLiveField(content, change.field);
        const liveField = readLiveField(live.content, change.field);
        const isEdited =
          draftField && liveField && !isEqualJson(draftField, liveField);
        if (isEdited || change.version <= startVersion) {
          this.store.liveChanges.saveChange({
            ...change,
            status: 'superseded',
          });
        }
      }
      return this.insertSuccessor(live, {
        content,
        author,
        summary: summarizeChanges(live.content, content),
      });
    });
  }

  publishImport(imported: Draft, author: string): PublishResult {
    return this.store.runTransaction(() => {
      const live = this.getLiveRelease();
      // What was tried out on the fictional festival does not carry over to a real one.
      if (live.content.festival.isFictional && !imported.festival.isFictional) {
        this.listActiveChanges().forEach(change =>
          this.store.liveChanges.saveChange({
            ...change,
            status: 'superseded',
          }),
        );
      }
      const content = this.applyActiveChanges(imported);
      return this.replaceContent(live, {
        content,
        author,
        summary: summarizeChanges(live.content, content),
      });
    });
  }

  /** Publishes an earlier release's content, keeping the current value of everything changed live. */
  restoreRelease(version: number, author: string): PublishResult {
    return this.store.runTransaction(() => {
      const earlier = this.store.releases.findRelease(version);
      if (!earlier) {
        throw new EditConflictError('That release is not in the history.');
      }
      const live = this.getLiveRelease();
      const changes = this.listRecentChanges();
      // A row that the live release has lost takes its last live change instead.
      const lastValues = changes
        .filter(
          change => change.status !== 'undone' && change.version > version,
        )
        .map(change => change.field);
      const currentValues = changes.flatMap(
        change => readLiveField(live.content, change.field) ?? [],
      );
      const content = [...lastValues, ...currentValues].reduce(
        writeLiveField,
        earlier.content,
      );
      const time = formatZoned(
        earlier.bundle.publishedAt,
        earlier.bundle.timeZone,
        'MMM d, h:mm a',
      );
      return this.replaceContent(live, {
        content,
        author,
        summary: `Restored the release of ${time}`,
      });
    });
  }

  private listRecentChanges(): StoredLiveChange[] {
    const oldestTimestamp = formatTimestamp(
      this.clock.getTime() - LIVE_CHANGE_LIFETIME_MS,
    );
    return this.store.liveChanges.listChanges(oldestTimestamp);
  }

  private listActiveChanges(): StoredLiveChange[] {
    return this.listRecentChanges().filter(({ status }) => status === 'active');
  }

  /** A draft without edits follows the new release. One with edits stays, and must be reviewed again. */
  private replaceContent(
    live: Release,
    release: Omit<Release, 'bundle'>,
  ): PublishResult {
    const draft = this.store.drafts.getDraft().content;
    this.store.drafts.saveDraft(
      diffDrafts(live.content, draft).length === 0 ? release.content : draft,
    );
    return this.insertSuccessor(live, release);
  }
}
