import type { DraftState } from '@boothwalk/shared/domain/deskApi';
import type { DraftEdit } from '@boothwalk/shared/domain/draft';
import {
  useMutation,
  useSuspenseQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { sendRequest } from '../services/api.service';
import { draftQuery, queryClient } from '../services/queries';

export function useDraft(): DraftState {
  return useSuspenseQuery(draftQuery).data;
}

/** A request that answers with the new draft. */
export function useDraftMutation<Input>(
  mutationFn: (input: Input) => Promise<DraftState>,
): UseMutationResult<DraftState, Error, Input> {
  return useMutation({
    mutationFn,
    async onSuccess(state) {
      await queryClient.cancelQueries(draftQuery);
      queryClient.setQueryData(draftQuery.queryKey, state);
    },
  });
}

export function useDraftEdits(): UseMutationResult<
  DraftState,
  Error,
  DraftEdit[]
> {
  return useDraftMutation(edits =>
    sendRequest('POST', 'draft/edits', { edits }),
  );
}
