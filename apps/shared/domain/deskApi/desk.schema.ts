import * as z from 'zod/mini';
import { timeZoneSchema } from '../content';
import type { ChangeGroup, Draft, DraftProblem } from '../draft';

export const credentialsSchema = z.object({
  username: z.string().check(z.trim(), z.minLength(1), z.maxLength(100)),
  password: z.string().check(z.minLength(1), z.maxLength(1000)),
});

export const draftResetSchema = z.object({
  mode: z.enum(['discard', 'nextYear', 'empty']),
  /** The revision that the organizer saw. */
  revision: z.int(),
  /** The zone of an `empty` festival. */
  timeZone: timeZoneSchema,
});

export type Credentials = z.output<typeof credentialsSchema>;
export type DraftReset = z.output<typeof draftResetSchema>;

export interface SessionInfo {
  /** Null when signed out. */
  username: string | null;
  hasAccounts: boolean;
}

export interface LiveState {
  content: Draft;
  publishedAt: string;
  /** The server's clock. */
  now: string;
  guideUrl: string;
}

export interface DraftState {
  content: Draft;
  revision: number;
}

export interface DraftReview {
  revision: number;
  changes: ChangeGroup[];
  problems: DraftProblem[];
}

export interface HistoryEntry {
  version: number;
  publishedAt: string;
  author: string;
  summary: string;
  /** Set for a first-page change that is still in effect, which can be undone by itself. */
  canUndo: boolean;
}

export interface PublishResult {
  version: number;
  summary: string;
}
