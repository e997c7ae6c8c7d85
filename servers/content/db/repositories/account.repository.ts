import { runTransaction, type Database } from '../database';

export class AccountRepository {
  constructor(private readonly database: Database) {}

  listUsernames(): string[] {
    return this.database
      .prepare('SELECT username FROM accounts ORDER BY username')
      .pluck()
      .all() as string[];
  }

  findPasswordHash(username: string): string | undefined {
    const statement = this.database.prepare(
      'SELECT password_hash FROM accounts WHERE username = ?',
    );
    return (statement.get(username) as { password_hash: string } | undefined)
      ?.password_hash;
  }

  /** Also ends the account's sessions. */
  saveAccount(username: string, passwordHash: string): void {
    runTransaction(this.database, () => {
      this.deleteAccount(username);
      this.database
        .prepare('INSERT INTO accounts VALUES (?, ?)')
        .run(username, passwordHash);
    });
  }

  deleteAccount(username: string): void {
    this.database
      .prepare('DELETE FROM accounts WHERE username = ?')
      .run(username);
  }

  insertSession(
    tokenHash: string,
    username: string,
    expiresAtMs: number,
  ): void {
    this.database
      .prepare('INSERT INTO sessions VALUES (?, ?, ?)')
      .run(tokenHash, username, expiresAtMs);
  }

  findSessionUsername(tokenHash: string, nowMs: number): string | undefined {
    const statement = this.database.prepare(
      'SELECT username FROM sessions WHERE token_hash = ? AND expires_at_ms > ?',
    );
    return (statement.get(tokenHash, nowMs) as { username: string } | undefined)
      ?.username;
  }

  deleteSession(tokenHash: string): void {
    this.database
      .prepare('DELETE FROM sessions WHERE token_hash = ?')
      .run(tokenHash);
  }

  deleteExpiredSessions(nowMs: number): void {
    this.database
      .prepare('DELETE FROM sessions WHERE expires_at_ms <= ?')
      .run(nowMs);
  }
}
