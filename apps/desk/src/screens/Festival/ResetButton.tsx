import type { DraftReset } from '@boothwalk/shared/domain/deskApi';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import {
  useDraft,
  useDraftMutation,
  useErrorToast,
  useFeedback,
} from '../../hooks';
import { sendRequest } from '../../services/api.service';

const RESETS = {
  empty: {
    label: 'Start a new festival',
    message: 'The draft is emptied, ready for your own sheets.',
    confirmLabel: 'Empty the draft',
  },
  nextYear: {
    label: 'Start next year',
    message:
      'The street, booths and places stay. The menus, schedule, rides and half pot are cleared.',
    confirmLabel: 'Clear them',
  },
  discard: {
    label: 'Discard the draft',
    message:
      'Everyone’s unpublished edits are lost, and the draft goes back to what visitors see.',
    confirmLabel: 'Discard the edits',
  },
};

interface ResetButtonProps {
  mode: DraftReset['mode'];
  variant?: 'primary' | 'danger';
}

export function ResetButton({ mode, variant }: ResetButtonProps): ReactElement {
  const { revision } = useDraft();
  const { askConfirmation } = useFeedback();
  const errorToast = useErrorToast();
  const reset = useDraftMutation((request: DraftReset) =>
    sendRequest('POST', 'draft/reset', request),
  );
  const { label, message, confirmLabel } = RESETS[mode];

  async function resetDraft(): Promise<void> {
    if (
      await askConfirmation({
        title: `${label}?`,
        message: `${message} What is published does not change.`,
        confirmLabel,
      })
    ) {
      reset.mutate(
        {
          mode,
          revision,
          timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        },
        errorToast,
      );
    }
  }
  return (
    <Button variant={variant} onClick={resetDraft}>
      {label}
    </Button>
  );
}
