import { runTransaction, type Database } from './database';
import { DraftRepository } from './repositories/draft.repository';
import { LiveChangeRepository } from './repositories/liveChange.repository';
import { ReleaseRepository } from './repositories/release.repository';

/** The repositories that a publish changes together. */
export interface ContentStore {
  releases: ReleaseRepository;
  drafts: DraftRepository;
  liveChanges: LiveChangeRepository;
  runTransaction<Result>(work: () => Result): Result;
}

export function createContentStore(database: Database): ContentStore {
  return {
    releases: new ReleaseRepository(database),
    drafts: new DraftRepository(database),
    liveChanges: new LiveChangeRepository(database),
    runTransaction: work => runTransaction(database, work),
  };
}
