import { openDatabase } from '../servers/content/db/database';
import { AccountRepository } from '../servers/content/db/repositories/account.repository';
import { AccountService } from '../servers/content/services/account.service';
import { TEST_LOGIN } from './testLogin';

/** The test login lives in memory, so it can never be left behind in a real database. */
export async function createTestAccounts(): Promise<AccountService> {
  const accounts = new AccountService(
    new AccountRepository(openDatabase(':memory:')),
  );
  await accounts.addAccount(TEST_LOGIN.username, TEST_LOGIN.password);
  return accounts;
}
