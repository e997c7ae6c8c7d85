import { bundleSchema } from './bundle.schema';
import type { ContentBundle, ContentProblem } from './content.types';
import { findIntegrityProblems } from './integrityChecks';

const MAX_REPORTED_PROBLEMS = 10;

export type BundleValidation =
  | { isValid: true; bundle: ContentBundle }
  | { isValid: false; problems: ContentProblem[] };

/**
 * The one validator, for the server and the app.
 *
 * `manifestTimeZone` overrides the bundle's `timeZone`. One of them is required.
 */
export function validateBundle(
  input: unknown,
  manifestTimeZone?: string,
): BundleValidation {
  const zonedInput =
    manifestTimeZone !== undefined && typeof input === 'object'
      ? { ...input, timeZone: manifestTimeZone }
      : input;
  const parsed = bundleSchema.safeParse(zonedInput);
  if (!parsed.success) {
    return {
      isValid: false,
      problems: parsed.error.issues.map(({ path, message }) => ({
        code: 'invalidShape',
        path,
        message,
      })),
    };
  }
  const problems = findIntegrityProblems(parsed.data);
  return problems.length === 0
    ? { isValid: true, bundle: parsed.data }
    : { isValid: false, problems };
}

export function formatContentProblem(problem: ContentProblem): string {
  return `${problem.path.join('.') || 'bundle'}: ${problem.message}`;
}

/** Like `validateBundle`, but throws an error that lists the first problems. */
export function parseBundle(
  input: unknown,
  manifestTimeZone?: string,
): ContentBundle {
  const validation = validateBundle(input, manifestTimeZone);
  if (!validation.isValid) {
    const details = validation.problems
      .slice(0, MAX_REPORTED_PROBLEMS)
      .map(formatContentProblem)
      .join('\n');
    throw new Error(`Invalid content bundle:\n${details}`);
  }
  return validation.bundle;
}
