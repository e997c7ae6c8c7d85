import type { ContentBundle, Notice } from '../content';

/** The notices that have not expired, newest first. A bundle lists them oldest first. */
export function getActiveNotices(
  bundle: Pick<ContentBundle, 'notices'>,
  nowMs: number,
): Notice[] {
  return (bundle.notices ?? [])
    .filter(notice => nowMs < Date.parse(notice.expiresAt))
    .reverse();
}
