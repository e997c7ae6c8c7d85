import type {
  DraftReset,
  DraftReview,
  DraftState,
} from '@boothwalk/shared/domain/deskApi';
import {
  applyDraftEdits,
  createEmptyDraft,
  createIdFactory,
  createNextYearDraft,
  diffDrafts,
  EditConflictError,
  type Draft,
  type DraftEdit,
} from '@boothwalk/shared/domain/draft';
import type { ContentStore } from '../db/contentStore';
import type { PublishService } from './publish.service';

export class DraftService {
  constructor(
    private readonly store: ContentStore,
    private readonly publisher: PublishService,
  ) {}

  getDraft(): DraftState {
    return this.store.drafts.getDraft();
  }

  /** Applies all of `edits`, or none. */
  applyEdits(edits: readonly DraftEdit[]): DraftState {
    return this.store.runTransaction(() => {
      const { content } = this.getDraft();
      const idFactory = createIdFactory(
        content,
        this.publisher.getLiveRelease().bundle,
      );
      return this.store.drafts.saveDraft(
        applyDraftEdits(content, edits, idFactory),
      );
    });
  }

  reviewDraft(): DraftReview {
    const { content, revision } = this.getDraft();
    const live = this.publisher.getLiveRelease();
    const { problems } = this.publisher.buildSuccessor(live, content);
    return { revision, problems, changes: diffDrafts(live.content, content) };
  }

  /** `imported` with this festival's live changes laid over it. */
  preserveLiveChanges(imported: Draft): Draft {
    return this.publisher.applyActiveChanges(
      imported,
      this.store.drafts.getStartVersion(),
    );
  }

  replaceDraft(content: Draft, expectedRevision: number): DraftState {
    return this.store.runTransaction(() => {
      this.getDraftAtRevision(expectedRevision);
      return this.store.drafts.saveDraft(content);
    });
  }

  resetDraft({ mode, revision, timeZone }: DraftReset): DraftState {
    return this.store.runTransaction(() => {
      const content = this.getDraftAtRevision(revision);
      const live = this.publisher.getLiveRelease();
      if (mode === 'discard') {
        this.store.drafts.setStartVersion(0);
        return this.store.drafts.saveDraft(live.content);
      }
      this.store.drafts.setStartVersion(live.bundle.version);
      return this.store.drafts.saveDraft(
        mode === 'empty'
          ? createEmptyDraft(timeZone)
          : createNextYearDraft(content),
      );
    });
  }

  private getDraftAtRevision(expectedRevision: number): Draft {
    const { content, revision } = this.getDraft();
    if (revision !== expectedRevision) {
      throw new EditConflictError(
        'Someone else changed the draft just now, so nothing was replaced. Try again.',
      );
    }
    return content;
  }
}
