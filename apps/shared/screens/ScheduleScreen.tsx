import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useMemo, type ReactElement } from 'react';
import {
  AfterFirstPaint,
  Chip,
  ChipRow,
  EmptyState,
  Screen,
} from '../components';
import { COMMON_STRINGS, SCHEDULE_STRINGS } from '../constants';
import { groupEventsByDay } from '../domain';
import { useContentIndex } from '../hooks';
import type { ScreenProps } from '../navigation';
import { ScheduleList } from './Schedule/ScheduleList';

export default function ScheduleScreen({
  route,
  navigation,
}: ScreenProps<'Schedule'>): ReactElement {
  const { bundle } = useContentIndex();
  const stages = useMemo(() => {
    const stageIds = new Set(bundle.events.map(event => event.stageId));
    return bundle.mapFeatures.filter(feature => stageIds.has(feature.id));
  }, [bundle]);
  const stageId = stages.find(stage => stage.id === route.params?.stageId)?.id;
  const days = useMemo(
    () => groupEventsByDay(bundle, stageId),
    [bundle, stageId],
  );

  if (days.length === 0) {
    return (
      <Screen title={COMMON_STRINGS.tabs.schedule}>
        <EmptyState
          icon={faCalendarDays}
          title={SCHEDULE_STRINGS.empty}
          message={SCHEDULE_STRINGS.emptyHint}
        />
      </Screen>
    );
  }
  return (
    <Screen title={COMMON_STRINGS.tabs.schedule}>
      <ChipRow>
        {[{ id: undefined, label: SCHEDULE_STRINGS.allStages }, ...stages].map(
          ({ id, label }) => (
            <Chip
              key={id ?? ''}
              label={label}
              isSelected={id === stageId}
              onPress={() => navigation.setParams({ stageId: id })}
            />
          ),
        )}
      </ChipRow>
      <AfterFirstPaint>
        <ScheduleList key={`${stageId} ${days[0]?.dayNumber}`} days={days} />
      </AfterFirstPaint>
    </Screen>
  );
}
