import type {
  LiveState,
  PublishResult,
} from '@boothwalk/shared/domain/deskApi';
import type { LiveRequest } from '@boothwalk/shared/domain/draft';
import {
  useMutation,
  useSuspenseQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { sendRequest } from '../services/api.service';
import { liveQuery, queryClient } from '../services/queries';
import { useFeedback } from './useFeedback';

/** `getServerTime` keeps running after `now`, the server's time when the state was fetched. */
export function useLive(): LiveState & { getServerTime(): number } {
  const { data, dataUpdatedAt } = useSuspenseQuery(liveQuery);
  return {
    ...data,
    getServerTime: () => Date.parse(data.now) + Date.now() - dataUpdatedAt,
  };
}

/** A request that publishes a release. */
export function usePublishMutation<Input>(
  mutationFn: (input: Input) => Promise<PublishResult>,
): UseMutationResult<PublishResult, Error, Input> {
  const { showToast } = useFeedback();
  return useMutation({
    mutationFn,
    async onSuccess({ summary }) {
      await queryClient.invalidateQueries();
      showToast(`Published. ${summary}`);
    },
  });
}

export function useLiveChange(): UseMutationResult<
  PublishResult,
  Error,
  LiveRequest
> {
  return usePublishMutation(request =>
    sendRequest('POST', 'live/changes', request),
  );
}
