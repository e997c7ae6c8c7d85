import { Fragment, type ReactElement, type ReactNode } from 'react';
import { AfterFirstPaint, ScreenList } from '../../components';
import type { OfferingDetails, WalkPlan } from '../../domain';
import { PlanStop } from './PlanStop';
import { TimelineEnd } from './Timeline';

interface PlanListProps {
  plan: WalkPlan;
  renderEntry: (entry: OfferingDetails) => ReactNode;
  header: ReactNode;
  footer?: ReactNode;
}

/** A plan's numbered stops, from the west end to the east end. */
export function PlanList({
  plan,
  renderEntry,
  header,
  footer,
}: PlanListProps): ReactElement {
  const hasStops = plan.stops.length > 0;
  return (
    <AfterFirstPaint>
      <ScreenList
        data={plan.stops}
        keyExtractor={stop => stop.booth.id}
        renderItem={({ item: stop, index }) => (
          <PlanStop stop={stop} stopNumber={index + 1}>
            {stop.entries.map(entry => (
              <Fragment key={entry.offering.id}>{renderEntry(entry)}</Fragment>
            ))}
          </PlanStop>
        )}
        ListHeaderComponent={
          <>
            {header}
            {hasStops && <TimelineEnd end="westEnd" />}
          </>
        }
        ListFooterComponent={
          <>
            {hasStops && <TimelineEnd end="eastEnd" />}
            {footer}
          </>
        }
      />
    </AfterFirstPaint>
  );
}
