import type { ChangeGroup } from '@boothwalk/shared/domain/draft';
import type { ReactElement } from 'react';

interface ChangeListProps {
  changes: ChangeGroup[];
}

export function ChangeList({ changes }: ChangeListProps): ReactElement {
  return (
    <div className="changes">
      {changes.map(({ text, examples, isMassRemoval }) =>
        examples.length === 0 ? (
          <p key={text}>{text}</p>
        ) : (
          <details key={text}>
            <summary>
              {text}{' '}
              {isMassRemoval && <span className="badge">Large removal</span>}
            </summary>
            <ul>
              {examples.map((example, index) => (
                <li key={index}>{example}</li>
              ))}
            </ul>
          </details>
        ),
      )}
    </div>
  );
}
