import { MAX_NOTICE_LENGTH, type Draft } from '@boothwalk/shared/domain/draft';
import type { ImportContext } from '../importContext';
import { matchRows } from '../matchRows';
import type { TableOf } from '../sheetTable';
import { createTimeReader } from './timeReader';

function getNoticeKey({
  text,
  expiresAt,
}: {
  text: string;
  expiresAt: string;
}): string {
  return `${text} ${Date.parse(expiresAt)}`;
}

export function importNotices(
  table: TableOf<'notices'>,
  draft: Draft,
  { idFactory, nowMs }: ImportContext,
): Draft {
  const { readTimestamp } = createTimeReader(table, ['expires'], draft, nowMs);
  const listed = table.rows.flatMap(row => {
    const text = table.getRequiredName(row, 'text');
    if (text.length > MAX_NOTICE_LENGTH) {
      table.reportProblem(
        'error',
        `A notice has room for ${MAX_NOTICE_LENGTH} characters.`,
        row,
        'text',
      );
    }
    const expiresAt =
      table.getRequiredName(row, 'expires') && readTimestamp(row, 'expires');
    return expiresAt ? [{ text, expiresAt }] : [];
  });
  const matches = matchRows(listed, draft.notices, [{ getKey: getNoticeKey }]);
  const notices = listed.map(notice => ({
    id:
      matches.get(notice)?.id ??
      idFactory.createId('notices', getNoticeKey(notice)),
    ...notice,
  }));
  return { ...draft, notices };
}
