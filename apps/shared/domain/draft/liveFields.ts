import type { FestivalEvent, HalfPot, Notice, Offering } from '../content';
import type { Draft, DraftRow } from './draft.schema';

/** The value of one thing that the desk's first page can change. `targetId` names its row. */
export type LiveField = { targetId: string } & (
  | { type: 'halfPotTotal'; value: Pick<HalfPot, 'totalCents' | 'updatedAt'> }
  | {
      type: 'halfPotResult';
      value: Pick<HalfPot, 'winningNumber' | 'claimDeadlineAt'>;
    }
  | {
      type: 'eventTime';
      value: Pick<
        FestivalEvent,
        'startAt' | 'endAt' | 'stageId' | 'originalStartAt'
      >;
    }
  | { type: 'eventCancelled'; value: Pick<FestivalEvent, 'cancelled'> }
  | { type: 'soldOut'; value: Pick<Offering, 'soldOut'> }
  | { type: 'notice'; value: Notice | null }
);

export type LiveFieldTarget = Pick<LiveField, 'type' | 'targetId'>;

const ROW_KEYS = {
  halfPotTotal: ['totalCents', 'updatedAt'],
  halfPotResult: ['winningNumber', 'claimDeadlineAt'],
  eventTime: ['startAt', 'endAt', 'stageId', 'originalStartAt'],
  eventCancelled: ['cancelled'],
  soldOut: ['soldOut'],
};

/** A half pot is identified by its year, so that one year's total never reaches the next. */
export function getHalfPotId(halfPot: HalfPot): string {
  return halfPot.salesOpenAt.slice(0, 4);
}

function findTargetRow(
  draft: Draft,
  { type, targetId }: LiveFieldTarget,
): HalfPot | FestivalEvent | DraftRow<'offerings'> | undefined {
  if (type === 'soldOut') {
    return draft.offerings.find(
      ({ id, mergedIds }) => id === targetId || mergedIds?.includes(targetId),
    );
  }
  if (type === 'eventTime' || type === 'eventCancelled') {
    return draft.events.find(({ id }) => id === targetId);
  }
  return draft.halfPot && getHalfPotId(draft.halfPot) === targetId
    ? draft.halfPot
    : undefined;
}

/** Every one of `keys` is in the result, so that spreading it also clears optional values. */
function pickKeys(source: object, keys: readonly string[]): object {
  return Object.fromEntries(keys.map(key => [key, Reflect.get(source, key)]));
}

/** Null when the target's row is not in `draft`. */
export function readLiveField(
  draft: Draft,
  target: LiveFieldTarget,
): LiveField | null {
  const { type, targetId } = target;
  if (type === 'notice') {
    return {
      type,
      targetId,
      value: draft.notices.find(({ id }) => id === targetId) ?? null,
    };
  }
  const row = findTargetRow(draft, target);
  return row
    ? ({ type, targetId, value: pickKeys(row, ROW_KEYS[type]) } as LiveField)
    : null;
}

function writeNotice(
  draft: Draft,
  noticeId: string,
  notice: Notice | null,
): Draft {
  const notices = draft.notices.some(({ id }) => id === noticeId)
    ? draft.notices.map(other => (other.id === noticeId ? notice : other))
    : [...draft.notices, notice];
  return { ...draft, notices: notices.filter(other => other !== null) };
}

/** Leaves `draft` unchanged when the field's row is not in it. */
export function writeLiveField(draft: Draft, field: LiveField): Draft {
  if (field.type === 'notice') {
    return writeNotice(draft, field.targetId, field.value);
  }
  const targetRow = findTargetRow(draft, field);
  const isStageMissing =
    field.type === 'eventTime' &&
    !draft.places.some(({ id }) => id === field.value.stageId);
  const keys = ROW_KEYS[field.type].filter(
    key => !(isStageMissing && key === 'stageId'),
  );
  const changes = pickKeys(field.value, keys);

  function updateRow<Row>(row: Row): Row {
    return row === targetRow ? { ...row, ...changes } : row;
  }
  return {
    ...draft,
    halfPot: updateRow(draft.halfPot),
    events: draft.events.map(updateRow),
    offerings: draft.offerings.map(updateRow),
  };
}
