import type { HistoryEntry } from '@boothwalk/shared/domain/deskApi';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { useErrorToast, usePublishMutation } from '../../hooks';
import { sendRequest } from '../../services/api.service';

interface UndoButtonProps {
  entry: HistoryEntry;
}

export function UndoButton({ entry }: UndoButtonProps): ReactElement {
  const errorToast = useErrorToast();
  const undo = usePublishMutation((version: number) =>
    sendRequest('POST', `releases/${version}/undo`),
  );
  return (
    <Button
      aria-label={`Undo: ${entry.summary}`}
      disabled={undo.isPending}
      onClick={() => undo.mutate(entry.version, errorToast)}
    >
      Undo
    </Button>
  );
}
