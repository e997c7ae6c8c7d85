import { openDatabase } from '../servers/content/db/database';
import { AccountRepository } from '../servers/content/db/repositories/account.repository';
import type { Services } from '../servers/content/services';
import { AccountService } from '../servers/content/services/account.service';
import { TEST_LOGIN } from './testLogin';

const MID_FESTIVAL_TOTAL_CENTS = 84_231_000;

/** The test login lives in memory, so it can never be left behind in a real database. */
export async function createTestAccounts(): Promise<AccountService> {
  const accounts = new AccountService(
    new AccountRepository(openDatabase(':memory:')),
  );
  await accounts.addAccount(TEST_LOGIN.username, TEST_LOGIN.password);
  return accounts;
}

/** Gives the untouched sample a half pot that has been on sale for a few days. */
export function seedFestivalUnderWay({
  publisher,
  liveChanges,
}: Services): void {
  const { festival, halfPot } = publisher.getLiveRelease().content;
  if (festival.isFictional && halfPot && publisher.listHistory().length === 1) {
    const totals = {
      totalCents: MID_FESTIVAL_TOTAL_CENTS,
      expectedTotalCents: halfPot.totalCents,
    };
    liveChanges.publishChange(
      { type: 'setTotal', ...totals },
      TEST_LOGIN.username,
    );
  }
}
