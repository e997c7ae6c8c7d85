import bcrypt from 'bcrypt';
import { createHash, randomBytes } from 'node:crypto';
import type { AccountRepository } from '../db/repositories/account.repository';

const BCRYPT_COST = 11;
const MIN_PASSWORD_LENGTH = 10;
/** bcrypt ignores what follows. */
const MAX_PASSWORD_BYTES = 72;
const USERNAME_PATTERN = /^[\p{L}\p{N}._@+-]{1,100}$/u;

/** Phones capitalize the first letter of a field. */
export function normalizeUsername(username: string): string {
  return username.trim().toLowerCase();
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export class AccountService {
  constructor(private readonly accounts: AccountRepository) {}

  listUsernames(): string[] {
    return this.accounts.listUsernames();
  }

  async addAccount(username: string, password: string): Promise<void> {
    if (!USERNAME_PATTERN.test(username)) {
      throw new Error(
        `Username "${username}" may hold only letters, digits and . _ @ + -`,
      );
    }
    if (this.accounts.findPasswordHash(normalizeUsername(username))) {
      throw new Error(`Account "${username}" already exists`);
    }
    await this.savePassword(username, password);
  }

  async resetPassword(username: string, password: string): Promise<void> {
    this.assertAccountExists(username);
    await this.savePassword(username, password);
  }

  removeAccount(username: string): void {
    this.assertAccountExists(username);
    this.accounts.deleteAccount(normalizeUsername(username));
  }

  /** Resolves to the session's token, or to null for wrong credentials. */
  async createSession(
    username: string,
    password: string,
    lifetimeMs: number,
  ): Promise<string | null> {
    const passwordHash = this.accounts.findPasswordHash(
      normalizeUsername(username),
    );
    if (passwordHash === undefined) {
      // Takes as long as a comparison, so that timing does not reveal which accounts exist.
      await bcrypt.hash(password, BCRYPT_COST);
      return null;
    }
    if (!(await bcrypt.compare(password, passwordHash))) {
      return null;
    }
    const token = randomBytes(32).toString('base64url');
    this.accounts.deleteExpiredSessions(Date.now());
    this.accounts.insertSession(
      hashToken(token),
      normalizeUsername(username),
      Math.round(Date.now() + lifetimeMs),
    );
    return token;
  }

  findSessionUsername(token: string): string | undefined {
    return this.accounts.findSessionUsername(hashToken(token), Date.now());
  }

  endSession(token: string): void {
    this.accounts.deleteSession(hashToken(token));
  }

  private assertAccountExists(username: string): void {
    if (!this.accounts.findPasswordHash(normalizeUsername(username))) {
      throw new Error(`Account "${username}" does not exist`);
    }
  }

  private async savePassword(
    username: string,
    password: string,
  ): Promise<void> {
    if (
      password.length < MIN_PASSWORD_LENGTH ||
      Buffer.byteLength(password) > MAX_PASSWORD_BYTES
    ) {
      throw new Error(
        `A password needs at least ${MIN_PASSWORD_LENGTH} characters and at most ${MAX_PASSWORD_BYTES} bytes`,
      );
    }
    this.accounts.saveAccount(
      normalizeUsername(username),
      await bcrypt.hash(password, BCRYPT_COST),
    );
  }
}
