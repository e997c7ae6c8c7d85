import { formatInteger } from '@boothwalk/shared/domain';
import type { ImportSuggestion } from '@boothwalk/shared/domain/deskApi';
import type { ReactElement } from 'react';
import { Button, Card } from '../../components';
import { PagedList } from './PagedList';

interface SuggestionsCardProps {
  title: string;
  suggestions: ImportSuggestion[];
  acceptedIds: string[];
  onChange: (acceptedIds: string[]) => void;
}

export function SuggestionsCard({
  title,
  suggestions,
  acceptedIds,
  onChange,
}: SuggestionsCardProps): ReactElement | null {
  const accepted = new Set(acceptedIds);
  const areAllAccepted = suggestions.every(({ id }) => accepted.has(id));

  function setAccepted(changed: ImportSuggestion[], isAccepted: boolean): void {
    const changedIds = new Set(changed.map(({ id }) => id));
    onChange([
      ...acceptedIds.filter(id => !changedIds.has(id)),
      ...(isAccepted ? changedIds : []),
    ]);
  }

  const toggleAllButton = (
    <Button onClick={() => setAccepted(suggestions, !areAllAccepted)}>
      {areAllAccepted
        ? 'Accept none'
        : `Accept all ${formatInteger(suggestions.length)}`}
    </Button>
  );
  return suggestions.length === 0 ? null : (
    <Card title={title} actions={toggleAllButton}>
      <PagedList
        rows={suggestions}
        renderRow={suggestion => (
          <label key={suggestion.id} className="checkbox">
            <input
              type="checkbox"
              checked={accepted.has(suggestion.id)}
              onChange={event =>
                setAccepted([suggestion], event.target.checked)
              }
            />
            <span>
              {suggestion.from} → <strong>{suggestion.to}</strong>
            </span>
          </label>
        )}
      />
    </Card>
  );
}
