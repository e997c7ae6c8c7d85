import { SECOND_MS } from '@boothwalk/shared/domain';
import type {
  DraftReview,
  DraftState,
  HistoryEntry,
  LiveState,
  SessionInfo,
} from '@boothwalk/shared/domain/deskApi';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  queryOptions,
} from '@tanstack/react-query';
import { ApiError, sendRequest } from './api.service';

/** The two large documents are not fetched again for each page that reads them. */
const DOCUMENT_STALE_MS = 30 * SECOND_MS;

export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: () => sendRequest<SessionInfo>('GET', 'session'),
});

export const liveQuery = queryOptions({
  queryKey: ['live'],
  queryFn: () => sendRequest<LiveState>('GET', 'live'),
  staleTime: DOCUMENT_STALE_MS,
});

export const draftQuery = queryOptions({
  queryKey: ['draft'],
  queryFn: () => sendRequest<DraftState>('GET', 'draft'),
  staleTime: DOCUMENT_STALE_MS,
});

export const reviewQuery = queryOptions({
  queryKey: ['review'],
  queryFn: () => sendRequest<DraftReview>('GET', 'draft/review'),
  gcTime: 0,
  // What is published must be what was read, so the review does not change by itself.
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
});

export const historyQuery = queryOptions({
  queryKey: ['history'],
  queryFn: () => sendRequest<HistoryEntry[]>('GET', 'releases'),
});

/** After a conflict or an expired session, what the page shows is out of date. */
function refreshAfterError(error: Error): void {
  if (error instanceof ApiError && error.status === 401) {
    void queryClient.invalidateQueries(sessionQuery);
  } else if (error instanceof ApiError && error.status === 409) {
    void queryClient.invalidateQueries();
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: refreshAfterError }),
  mutationCache: new MutationCache({ onError: refreshAfterError }),
  // Without a signal a request fails at once, and is not queued to publish later unseen.
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
