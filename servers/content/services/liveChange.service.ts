import type { PublishResult } from '@boothwalk/shared/domain/deskApi';
import {
  EditConflictError,
  readLiveField,
  resolveLiveRequest,
  writeLiveField,
  type Draft,
  type LiveChange,
  type LiveField,
  type LiveRequest,
} from '@boothwalk/shared/domain/draft';
import type { ContentStore } from '../db/contentStore';
import type { Release } from '../db/repositories/release.repository';
import type { Clock, PublishService } from './publish.service';

/** A move in time alone leaves the event on the stage that the draft gives it. */
function keepDraftStage(
  field: LiveField,
  live: Draft,
  draft: Draft,
): LiveField {
  const [liveStageId, draftStageId] = [live, draft].map(
    ({ events }) => events.find(({ id }) => id === field.targetId)?.stageId,
  );
  return field.type === 'eventTime' &&
    field.value.stageId === liveStageId &&
    draftStageId
    ? { ...field, value: { ...field.value, stageId: draftStageId } }
    : field;
}

/** Changes from the desk's first page. Each builds on the live release, never on the draft. */
export class LiveChangeService {
  constructor(
    private readonly store: ContentStore,
    private readonly publisher: PublishService,
    private readonly clock: Clock,
  ) {}

  publishChange(request: LiveRequest, author: string): PublishResult {
    return this.store.runTransaction(() => {
      const live = this.publisher.getLiveRelease();
      const change = resolveLiveRequest(
        live.content,
        request,
        this.clock.getTime(),
      );
      const result = this.writeChange(live, change, author);
      this.store.liveChanges.saveChange({
        version: result.version,
        field: change.field,
        previousField:
          readLiveField(live.content, change.field) ?? change.field,
        status: 'active',
      });
      return result;
    });
  }

  undoChange(version: number, author: string): PublishResult {
    return this.store.runTransaction(() => {
      const activeChanges = this.store.liveChanges
        .listChanges()
        .filter(({ status }) => status === 'active');
      const change = activeChanges.find(
        candidate => candidate.version === version,
      );
      if (!change) {
        throw new EditConflictError(
          'That change was already undone or replaced.',
        );
      }
      this.store.liveChanges.saveChange({ ...change, status: 'undone' });

      const live = this.publisher.getLiveRelease();
      const summary = `Undone: ${this.store.releases.findRelease(version)?.summary}`;
      const nextChange = activeChanges.find(
        ({ field, version: otherVersion }) =>
          otherVersion > version &&
          field.type === change.field.type &&
          field.targetId === change.field.targetId,
      );
      if (nextChange) {
        // Visitors already see the later value. Undoing that one must now skip this one.
        this.store.liveChanges.saveChange({
          ...nextChange,
          previousField: change.previousField,
        });
        return {
          version: live.bundle.version,
          summary: `${summary}. A later change still stands`,
        };
      }
      return this.writeChange(
        live,
        { field: change.previousField, summary },
        author,
      );
    });
  }

  /** The draft gets the change too, so that publishing it later does not revert the change. */
  private writeChange(
    live: Release,
    { field, summary }: LiveChange,
    author: string,
  ): PublishResult {
    const draft = this.store.drafts.getDraft().content;
    this.store.drafts.saveDraft(
      writeLiveField(draft, keepDraftStage(field, live.content, draft)),
    );
    return this.publisher.insertSuccessor(live, {
      content: writeLiveField(live.content, field),
      author,
      summary,
    });
  }
}
