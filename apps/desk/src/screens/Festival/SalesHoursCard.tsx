import {
  DAY_MS,
  eventSchema,
  formatTimeRange,
  formatTimestamp,
  formatZoned,
  type HalfPot,
} from '@boothwalk/shared/domain';
import { faPlus, faTrashCan } from '@fortawesome/free-solid-svg-icons';
import { useState, type ReactElement } from 'react';
import { Button, Card, RowText } from '../../components';
import {
  assertEndAfterStart,
  createDateTimeField,
  FormDialog,
} from '../../forms';
import { useDraft, useDraftEdits, useErrorToast } from '../../hooks';

type SalesWindow = NonNullable<HalfPot['salesWindows']>[number];

interface SalesHoursCardProps {
  halfPot: HalfPot;
}

function addOneDay(timestamp: string): string {
  return formatTimestamp(Date.parse(timestamp) + DAY_MS);
}

export function SalesHoursCard({ halfPot }: SalesHoursCardProps): ReactElement {
  const { timeZone } = useDraft().content.festival;
  const edits = useDraftEdits();
  const { onError } = useErrorToast();
  const [isAdding, setIsAdding] = useState(false);
  const windows = halfPot.salesWindows ?? [];
  const lastWindow = windows.at(-1);

  function saveWindows(salesWindows: SalesWindow[]): Promise<unknown> {
    return edits.mutateAsync([
      {
        type: 'setSection',
        section: 'halfPot',
        expected: halfPot,
        value: { ...halfPot, salesWindows },
      },
    ]);
  }

  async function addWindow(salesWindow: SalesWindow): Promise<void> {
    assertEndAfterStart(salesWindow.startAt, salesWindow.endAt);
    await saveWindows(
      [...windows, salesWindow].sort(
        (left, right) => Date.parse(left.startAt) - Date.parse(right.startAt),
      ),
    );
  }

  const addButton = (
    <Button icon={faPlus} onClick={() => setIsAdding(true)}>
      Add a day
    </Button>
  );
  return (
    <Card title="Daily sales hours" actions={addButton}>
      {windows.length === 0 && (
        <p className="secondary">
          Without hours, the half pot is “On sale” day and night until the
          drawing.
        </p>
      )}
      {windows.map((salesWindow, index) => {
        const day = formatZoned(salesWindow.startAt, timeZone, 'EEEE, MMMM d');
        return (
          <div key={index} className="spread">
            <RowText
              title={day}
              detail={formatTimeRange(salesWindow, timeZone)}
            />
            <Button
              variant="plain"
              icon={faTrashCan}
              aria-label={`Remove ${day}`}
              onClick={() =>
                saveWindows(windows.toSpliced(index, 1)).catch(onError)
              }
            />
          </div>
        );
      })}
      {isAdding && (
        <FormDialog<SalesWindow>
          title="Add sales hours"
          fields={[
            createDateTimeField('startAt', 'Opens', timeZone),
            createDateTimeField('endAt', 'Closes', timeZone),
          ]}
          schemas={eventSchema.shape}
          initialValues={
            lastWindow
              ? {
                  startAt: addOneDay(lastWindow.startAt),
                  endAt: addOneDay(lastWindow.endAt),
                }
              : { startAt: halfPot.salesOpenAt }
          }
          submitLabel="Save"
          onSubmit={addWindow}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}
