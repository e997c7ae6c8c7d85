import { formatCount } from '@boothwalk/shared/domain';
import {
  formatProblemLocation,
  type ImportOptions,
  type ImportPreview,
  type ImportProblem,
} from '@boothwalk/shared/domain/deskApi';
import type { ReactElement } from 'react';
import { Alert, Card } from '../../components';
import { HeightQuestionCard } from './HeightQuestionCard';
import { PagedList } from './PagedList';
import { SheetMapping } from './SheetMapping';
import { SuggestionsCard } from './SuggestionsCard';

const PROBLEM_NOUNS = {
  error: ['thing to fix', 'things to fix'],
  warning: ['thing to know', 'things to know'],
} as const;
const SUGGESTION_TITLES = {
  category: 'Suggested categories',
  merge: 'Are these the same dish?',
};

interface ImportFindingsProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (changes: ImportOptions) => void;
}

function renderProblem(problem: ImportProblem, index: number): ReactElement {
  return (
    <Alert key={index} severity={problem.severity}>
      <strong>{formatProblemLocation(problem)}</strong>
      <p>{problem.message}</p>
    </Alert>
  );
}

export function ImportFindings({
  preview,
  options,
  onChange,
}: ImportFindingsProps): ReactElement {
  return (
    <>
      {preview.sheets.length > 0 && (
        <Card title="Sheets and columns">
          <div>
            {preview.sheets.map((sheet, index) => (
              <SheetMapping
                key={index}
                sheet={sheet}
                options={options}
                onChange={onChange}
              />
            ))}
          </div>
        </Card>
      )}
      {Object.entries(PROBLEM_NOUNS).map(([severity, [singular, plural]]) => {
        const problems = preview.problems.filter(
          problem => problem.severity === severity,
        );
        return (
          problems.length > 0 && (
            <Card
              key={severity}
              title={formatCount(problems.length, singular, plural)}
            >
              <PagedList rows={problems} renderRow={renderProblem} />
            </Card>
          )
        );
      })}
      {preview.heightQuestions.map(question => (
        <HeightQuestionCard
          key={question.id}
          question={question}
          onAnswer={limits =>
            onChange({ heights: { ...options.heights, [question.id]: limits } })
          }
        />
      ))}
      {Object.entries(SUGGESTION_TITLES).map(([kind, title]) => (
        <SuggestionsCard
          key={kind}
          title={title}
          suggestions={preview.suggestions.filter(
            suggestion => suggestion.kind === kind,
          )}
          acceptedIds={options.acceptedSuggestionIds ?? []}
          onChange={acceptedSuggestionIds =>
            onChange({ acceptedSuggestionIds })
          }
        />
      ))}
    </>
  );
}
