import * as z from 'zod/mini';
import { eventSchema, halfPotSchema, noticeSchema } from '../content';
import { formatDollars } from '../money';
import { formatTimestamp, formatZoned } from '../time';
import type { Draft } from './draft.schema';
import { assertUnchanged, EditConflictError } from './draftEdits';
import { createIdFactory } from './ids';
import { getHalfPotId, type LiveField } from './liveFields';

export const MAX_NOTICE_LENGTH = 200;

export const noticeTextSchema = z
  .string()
  .check(z.trim(), z.minLength(1), z.maxLength(MAX_NOTICE_LENGTH));

const { totalCents } = halfPotSchema.shape;
const eventSlot = z.pick(eventSchema, {
  startAt: true,
  endAt: true,
  stageId: true,
});

/** A change from the desk's first page. `expected…` is the value that the volunteer saw. */
export const liveRequestSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('setTotal'),
    totalCents,
    expectedTotalCents: totalCents,
  }),
  z.extend(
    z.pick(halfPotSchema, { winningNumber: true, claimDeadlineAt: true }),
    {
      type: z.literal('setResult'),
      expectedWinningNumber: halfPotSchema.shape.winningNumber,
    },
  ),
  z.object({
    type: z.literal('moveEvent'),
    eventId: z.string(),
    slot: eventSlot,
    expectedSlot: eventSlot,
  }),
  z.object({
    type: z.literal('setCancelled'),
    eventId: z.string(),
    cancelled: z.boolean(),
  }),
  z.object({
    type: z.literal('setSoldOut'),
    offeringId: z.string(),
    soldOut: z.boolean(),
  }),
  z.object({
    type: z.literal('postNotice'),
    text: noticeTextSchema,
    expiresAt: noticeSchema.shape.expiresAt,
  }),
  z.object({ type: z.literal('removeNotice'), noticeId: z.string() }),
]);

export type LiveRequest = z.output<typeof liveRequestSchema>;

export interface LiveChange {
  field: LiveField;
  /** One line for the history. */
  summary: string;
}

/** True when a new total is probably a typing mistake: it falls, or grows tenfold. */
export function isSurprisingTotal(
  currentCents: number,
  newCents: number,
): boolean {
  return (
    newCents < currentCents ||
    (currentCents > 0 && newCents >= currentCents * 10)
  );
}

function requirePublished<Row>(row: Row | null | undefined): Row {
  if (!row) {
    throw new EditConflictError('That is no longer in the published guide.');
  }
  return row;
}

function resolveEventMove(
  live: Draft,
  request: Extract<LiveRequest, { type: 'moveEvent' }>,
): LiveChange {
  const event = requirePublished(
    live.events.find(({ id }) => id === request.eventId),
  );
  const stage = requirePublished(
    live.places.find(({ id }) => id === request.slot.stageId),
  );
  const { startAt, endAt, stageId } = event;
  assertUnchanged({ startAt, endAt, stageId }, request.expectedSlot);

  const firstStartAt = event.originalStartAt ?? startAt;
  const isAtFirstTime =
    Date.parse(firstStartAt) === Date.parse(request.slot.startAt);
  const value = {
    ...request.slot,
    originalStartAt: isAtFirstTime ? undefined : firstStartAt,
  };
  const time = formatZoned(value.startAt, live.festival.timeZone, 'EEE h:mm a');
  return {
    field: { type: 'eventTime', targetId: event.id, value },
    summary: `${event.title} moved to ${time}, ${stage.name}`,
  };
}

/** Checks `request` against the published content. Throws `EditConflictError` if it no longer applies. */
export function resolveLiveRequest(
  live: Draft,
  request: LiveRequest,
  nowMs: number,
): LiveChange {
  switch (request.type) {
    case 'setTotal': {
      const halfPot = requirePublished(live.halfPot);
      if (halfPot.totalCents !== request.expectedTotalCents) {
        throw new EditConflictError(
          `Someone else just set the total to ${formatDollars(halfPot.totalCents)}. Check yours and publish again.`,
        );
      }
      const value = {
        totalCents: request.totalCents,
        updatedAt: formatTimestamp(nowMs),
      };
      return {
        field: { type: 'halfPotTotal', targetId: getHalfPotId(halfPot), value },
        summary: `Half pot set to ${formatDollars(request.totalCents)}`,
      };
    }
    case 'setResult': {
      const halfPot = requirePublished(live.halfPot);
      const { type, expectedWinningNumber, ...value } = request;
      assertUnchanged(halfPot.winningNumber, expectedWinningNumber);
      return {
        field: {
          type: 'halfPotResult',
          targetId: getHalfPotId(halfPot),
          value,
        },
        summary: value.winningNumber
          ? `Winning number set to ${value.winningNumber}`
          : 'Winning number removed',
      };
    }
    case 'moveEvent':
      return resolveEventMove(live, request);
    case 'setCancelled': {
      const event = requirePublished(
        live.events.find(({ id }) => id === request.eventId),
      );
      return {
        field: {
          type: 'eventCancelled',
          targetId: event.id,
          value: { cancelled: request.cancelled || undefined },
        },
        summary: `${event.title} ${request.cancelled ? 'cancelled' : 'is back on'}`,
      };
    }
    case 'setSoldOut': {
      const offering = requirePublished(
        live.offerings.find(({ id }) => id === request.offeringId),
      );
      const item = requirePublished(
        live.items.find(({ id }) => id === offering.itemId),
      );
      const booth = requirePublished(
        live.booths.find(({ id }) => id === offering.boothId),
      );
      return {
        field: {
          type: 'soldOut',
          targetId: offering.id,
          value: { soldOut: request.soldOut || undefined },
        },
        summary: `${item.name} ${request.soldOut ? 'sold out' : 'is back'} at booth ${booth.number}`,
      };
    }
    case 'postNotice': {
      const { text, expiresAt } = request;
      if (Date.parse(expiresAt) <= nowMs) {
        throw new EditConflictError(
          'That time has already passed. Choose a later one.',
        );
      }
      // The same words posted again get a new id, so they show to visitors who dismissed them.
      const id = createIdFactory(live, null).createId(
        'notices',
        `${nowMs} ${text}`,
      );
      return {
        field: { type: 'notice', targetId: id, value: { id, text, expiresAt } },
        summary: `Notice posted: ${text}`,
      };
    }
    case 'removeNotice': {
      const notice = requirePublished(
        live.notices.find(({ id }) => id === request.noticeId),
      );
      return {
        field: { type: 'notice', targetId: notice.id, value: null },
        summary: `Notice taken down: ${notice.text}`,
      };
    }
  }
}
