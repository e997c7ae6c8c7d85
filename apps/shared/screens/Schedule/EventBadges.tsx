import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCirclePlay } from '@fortawesome/free-solid-svg-icons/faCirclePlay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import type { ReactElement } from 'react';
import { Badge } from '../../components';
import { SCHEDULE_STRINGS } from '../../constants';
import {
  formatTimeWithDay,
  type EventStatus,
  type FestivalEvent,
} from '../../domain';
import { useContentIndex } from '../../hooks';

interface EventBadgesProps {
  event: FestivalEvent;
  status: EventStatus;
}

export function EventBadges({ event, status }: EventBadgesProps): ReactElement {
  const { timeZone } = useContentIndex().bundle;
  const { originalStartAt, startAt } = event;
  return (
    <>
      {status === 'now' && (
        <Badge label={SCHEDULE_STRINGS.now} tint="green" icon={faCirclePlay} />
      )}
      {status === 'cancelled' && (
        <Badge label={SCHEDULE_STRINGS.cancelled} tint="red" icon={faBan} />
      )}
      {status !== 'cancelled' && originalStartAt !== undefined && (
        <Badge
          label={SCHEDULE_STRINGS.formatMoved(
            formatTimeWithDay(originalStartAt, timeZone, startAt),
          )}
          tint="orange"
          icon={faClock}
        />
      )}
    </>
  );
}
