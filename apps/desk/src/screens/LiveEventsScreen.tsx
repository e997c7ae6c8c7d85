import {
  eventSchema,
  formatTimestamp,
  MINUTE_MS,
  type FestivalEvent,
} from '@boothwalk/shared/domain';
import { useMemo, useState, type ReactElement } from 'react';
import * as z from 'zod/mini';
import { Alert, Button, Page, RowList } from '../components';
import { createDateTimeField, createNumberField, FormDialog } from '../forms';
import { useLive, useLiveChange } from '../hooks';
import { createStageField } from './Tables/programEditors';
import { listTableRows } from './Tables/tableEditors';

const MOVE_SCHEMAS = {
  ...eventSchema.shape,
  minutes: z.number().check(z.gte(1), z.lte(100_000)),
};

type MoveValues = Pick<FestivalEvent, 'startAt' | 'stageId'> & {
  minutes: number;
};

interface MoveDialogProps {
  event: FestivalEvent;
  onClose: () => void;
}

function MoveDialog({ event, onClose }: MoveDialogProps): ReactElement {
  const { content } = useLive();
  const move = useLiveChange();
  const cancellation = useLiveChange();
  const { id: eventId, startAt, endAt, stageId } = event;

  function moveEvent({ minutes, ...slot }: MoveValues): Promise<unknown> {
    const newEndAt = formatTimestamp(
      Date.parse(slot.startAt) + minutes * MINUTE_MS,
    );
    return move.mutateAsync({
      type: 'moveEvent',
      eventId,
      slot: { ...slot, endAt: newEndAt },
      expectedSlot: { startAt, endAt, stageId },
    });
  }

  return (
    <FormDialog<MoveValues>
      title={event.title}
      fields={[
        createDateTimeField('startAt', 'Starts', content.festival.timeZone),
        createNumberField(
          'minutes',
          'Length in minutes',
          'Enter a number of minutes.',
        ),
        createStageField(content),
      ]}
      schemas={MOVE_SCHEMAS}
      initialValues={{
        startAt,
        stageId,
        minutes: (Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS,
      }}
      submitLabel="Publish move"
      onSubmit={moveEvent}
      onClose={onClose}
      actions={
        <Button
          variant={event.cancelled ? 'soft' : 'danger'}
          disabled={cancellation.isPending}
          onClick={() =>
            cancellation.mutate(
              { type: 'setCancelled', eventId, cancelled: !event.cancelled },
              { onSuccess: onClose },
            )
          }
        >
          {event.cancelled ? 'Put back on' : 'Cancel event'}
        </Button>
      }
    >
      {cancellation.error && (
        <Alert severity="error">{cancellation.error.message}</Alert>
      )}
    </FormDialog>
  );
}

export function LiveEventsScreen(): ReactElement {
  const { content, now } = useLive();
  const [selectedEvent, setSelectedEvent] = useState<FestivalEvent | null>(
    null,
  );
  const rows = useMemo(() => {
    const hasEnded = (event: FestivalEvent): number =>
      Number(Date.parse(event.endAt) <= Date.parse(now));
    return listTableRows(content, 'events').sort(
      (left, right) => hasEnded(left.row) - hasEnded(right.row),
    );
  }, [content, now]);

  return (
    <Page
      title="Move or cancel an event"
      description="What is on now comes first."
    >
      <RowList
        rows={rows}
        noun={['event']}
        emptyMessage="No events are published yet."
        onSelect={setSelectedEvent}
      />
      {selectedEvent && (
        <MoveDialog
          event={selectedEvent}
          onClose={() => setSelectedEvent(null)}
        />
      )}
    </Page>
  );
}
