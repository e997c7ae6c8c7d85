import {
  formatContentProblem,
  MAX_BUNDLE_BYTES,
  validateBundle,
  type ContentBundle,
} from '../content';
import { assembleBundle, type ReleaseInfo } from './assembleBundle';
import type { Draft, DraftProblem } from './draft.schema';
import { findDraftProblems } from './draftProblems';
import { layOutSite } from './siteLayout';

export interface BuildResult {
  /** Null when `problems` holds an error. */
  bundle: ContentBundle | null;
  problems: DraftProblem[];
}

export function hasErrors(
  problems: readonly Pick<DraftProblem, 'severity'>[],
): boolean {
  return problems.some(problem => problem.severity === 'error');
}

function createFailure(messages: string[]): BuildResult {
  return {
    bundle: null,
    problems: messages.map(message => ({
      severity: 'error',
      section: 'festival',
      message,
    })),
  };
}

/** Builds a bundle that the app will accept, or explains why the draft cannot be published. */
export function buildBundle(draft: Draft, release: ReleaseInfo): BuildResult {
  const layout = layOutSite(draft);
  const problems = findDraftProblems(draft, layout);
  if (hasErrors(problems)) {
    return { bundle: null, problems };
  }

  const validation = validateBundle(assembleBundle(draft, layout, release));
  if (!validation.isValid) {
    return createFailure(validation.problems.map(formatContentProblem));
  }
  if (new Blob([JSON.stringify(validation.bundle)]).size > MAX_BUNDLE_BYTES) {
    return createFailure([
      'The festival is larger than the 10 MB that phones accept. Remove rows or shorten descriptions.',
    ]);
  }
  return { bundle: validation.bundle, problems };
}

/** Never lower than the clock, so a server restored from a backup still outranks every phone's copy. */
export function getNextVersion(previousVersion: number, nowMs: number): number {
  return Math.max(previousVersion + 1, Math.floor(nowMs / 1000));
}
