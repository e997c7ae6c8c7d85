import { formatTimeWithDay, getActiveNotices } from '@boothwalk/shared/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Card, RowText } from '../../components';
import { useErrorToast, useLive, useLiveChange } from '../../hooks';
import { historyQuery } from '../../services/queries';
import { UndoButton } from './UndoButton';

const MAX_RECENT_CHANGES = 5;

export function ActiveNoticesCard(): ReactElement | null {
  const { content, now } = useLive();
  const liveChange = useLiveChange();
  const errorToast = useErrorToast();
  const notices = getActiveNotices(content, Date.parse(now));
  return notices.length === 0 ? null : (
    <Card title="Notices showing now">
      {notices.map(({ id, text, expiresAt }) => (
        <div key={id} className="spread">
          <RowText
            title={text}
            detail={`Until ${formatTimeWithDay(expiresAt, content.festival.timeZone, now)}`}
          />
          <Button
            aria-label={`Take down: ${text}`}
            disabled={liveChange.isPending}
            onClick={() =>
              liveChange.mutate(
                { type: 'removeNotice', noticeId: id },
                errorToast,
              )
            }
          >
            Take down
          </Button>
        </div>
      ))}
    </Card>
  );
}

export function RecentChangesCard(): ReactElement | null {
  const { content, now } = useLive();
  const { data: history = [] } = useQuery(historyQuery);
  const entries = history
    .filter(entry => entry.canUndo)
    .slice(0, MAX_RECENT_CHANGES);
  return entries.length === 0 ? null : (
    <Card title="Recent changes">
      {entries.map(entry => (
        <div key={entry.version} className="spread">
          <RowText
            title={entry.summary}
            detail={`${formatTimeWithDay(entry.publishedAt, content.festival.timeZone, now)} · ${entry.author}`}
          />
          <UndoButton entry={entry} />
        </div>
      ))}
    </Card>
  );
}
