import type {
  ImportFindings,
  ImportOptions,
  ImportSuggestion,
} from '@boothwalk/shared/domain/deskApi';
import type { IdFactory } from '@boothwalk/shared/domain/draft';

export interface ImportContext {
  idFactory: IdFactory;
  options: ImportOptions;
  acceptsCategories: boolean;
  nowMs: number;
  findings: ImportFindings;
}

/** Records a suggestion, and returns whether the organizer has accepted it. */
export function proposeSuggestion(
  context: ImportContext,
  kind: ImportSuggestion['kind'],
  from: string,
  to: string,
): boolean {
  const id = JSON.stringify([kind, from, to]);
  const isAccepted =
    (kind === 'category' && context.acceptsCategories) ||
    (context.options.acceptedSuggestionIds?.includes(id) ?? false);
  context.findings.suggestions.push({ id, kind, from, to, isAccepted });
  return isAccepted;
}
