import { formatTimeWithDay } from '@boothwalk/shared/domain';
import type { HistoryEntry } from '@boothwalk/shared/domain/deskApi';
import { useSuspenseQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { Button, Page, RowList } from '../components';
import {
  useErrorToast,
  useFeedback,
  useLive,
  usePublishMutation,
} from '../hooks';
import { sendRequest } from '../services/api.service';
import { historyQuery } from '../services/queries';
import { UndoButton } from './Today/UndoButton';

const RESTORE_QUESTION = {
  title: 'Restore this release?',
  message:
    'Visitors will see the festival as it was then. Changes from the Today page, such as the half-pot total, stay as they are now.',
  confirmLabel: 'Restore and publish',
};

export function HistoryScreen(): ReactElement {
  const history = useSuspenseQuery(historyQuery).data;
  const { content, now } = useLive();
  const { askConfirmation } = useFeedback();
  const errorToast = useErrorToast();
  const restore = usePublishMutation((version: number) =>
    sendRequest('POST', `releases/${version}/restore`),
  );
  const rows = useMemo(
    () =>
      history.map((row, index) => ({
        row,
        key: String(row.version),
        title: row.summary,
        detail: `${formatTimeWithDay(row.publishedAt, content.festival.timeZone, now)} · ${row.author}`,
        value: index === 0 ? 'Live now' : undefined,
      })),
    [history, content, now],
  );

  async function restoreRelease({ version }: HistoryEntry): Promise<void> {
    if (await askConfirmation(RESTORE_QUESTION)) {
      restore.mutate(version, errorToast);
    }
  }

  return (
    <Page
      title="History"
      description="Everything that has been published, newest first."
    >
      <RowList
        rows={rows}
        noun={['release']}
        emptyMessage="Nothing has been published."
        renderActions={(entry, { detail }) => (
          <>
            {entry.canUndo && <UndoButton entry={entry} />}
            {entry !== history[0] && (
              <Button
                aria-label={`Restore: ${entry.summary}, ${detail}`}
                onClick={() => restoreRelease(entry)}
              >
                Restore
              </Button>
            )}
          </>
        )}
      />
    </Page>
  );
}
