import { MINUTE_MS, SECOND_MS } from '@boothwalk/shared/domain';

const TIMEOUT_MS = 30 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const NO_ANSWER_MESSAGE =
  'The desk did not answer. Check your signal, then try again.';

/** Its message is for the organizer. `status` is 0 when there was no response. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly status: number,
  ) {
    super(message);
  }
}

export async function sendRequest<Result>(
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  body?: object,
): Promise<Result> {
  const isUpload = body instanceof FormData;
  const response = await fetch(`/api/${path}`, {
    method,
    headers:
      body && !isUpload ? { 'content-type': 'application/json' } : undefined,
    body: isUpload ? body : JSON.stringify(body),
    // Under the page's no-referrer policy, some browsers would send "Origin: null".
    referrerPolicy: 'same-origin',
    signal: AbortSignal.timeout(isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
  }).catch(() => null);
  const json = await response?.json().catch(() => null);
  if (!response?.ok || json === null) {
    throw new ApiError(
      json?.message ?? NO_ANSWER_MESSAGE,
      response?.status ?? 0,
    );
  }
  return json;
}
