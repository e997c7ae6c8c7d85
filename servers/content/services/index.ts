import { createContentStore, type ContentStore } from '../db/contentStore';
import type { Database } from '../db/database';
import { AccountRepository } from '../db/repositories/account.repository';
import { AccountService } from './account.service';
import { DeliveryService } from './delivery.service';
import { DraftService } from './draft.service';
import { ImportJobService } from './importJob.service';
import { LiveChangeService } from './liveChange.service';
import { PublishService, type Clock } from './publish.service';

export const SYSTEM_CLOCK: Clock = { getTime: () => Date.now() };

export interface Services {
  clock: Clock;
  accounts: AccountService;
  delivery: DeliveryService;
  publisher: PublishService;
  liveChanges: LiveChangeService;
  drafts: DraftService;
  importJobs: ImportJobService;
}

/** The shipped version number is kept, so a lost database never replaces newer content on a phone. */
async function seedEmptyStore(store: ContentStore): Promise<void> {
  const { loadShippedRelease } = await import('./festivalDirectory.service');
  const release = await loadShippedRelease();
  store.runTransaction(() => {
    if (store.releases.getLatestVersion() === 0) {
      store.releases.insertRelease(release);
      store.drafts.saveDraft(release.content);
    }
  });
}

export async function createServices(
  database: Database,
  clock = SYSTEM_CLOCK,
): Promise<Services> {
  const store = createContentStore(database);
  if (store.releases.getLatestVersion() === 0) {
    await seedEmptyStore(store);
  }
  const publisher = new PublishService(store, clock);
  const drafts = new DraftService(store, publisher);
  return {
    clock,
    publisher,
    drafts,
    accounts: new AccountService(new AccountRepository(database)),
    delivery: new DeliveryService(store.releases),
    liveChanges: new LiveChangeService(store, publisher, clock),
    importJobs: new ImportJobService(drafts, publisher, clock),
  };
}
