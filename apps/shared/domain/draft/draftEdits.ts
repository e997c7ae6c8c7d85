import * as z from 'zod/mini';
import { isEqualJson } from '../collections';
import { formatCount, getNameKey } from '../text';
import {
  DRAFT_TABLE_NAMES,
  draftRowSchemas,
  draftSchema,
  type Draft,
  type DraftRow,
  type DraftTableName,
} from './draft.schema';
import type { IdFactory } from './ids';
import { addAliases, mergeItems } from './itemEdits';
import { removeDanglingReferences } from './references';
import { keepWallTimes } from './timeZoneChange';

const table = z.enum(DRAFT_TABLE_NAMES);
const values = z.record(z.string(), z.unknown());
const expectedRow = z.looseObject({ id: z.string() });

/** `expected` is the value that the editor saw. The edit is refused if it has changed since. */
export const draftEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('setSection'),
    section: z.enum(['festival', 'street', 'halfPot']),
    expected: z.nullable(values),
    value: z.nullable(values),
  }),
  /** A null `expected` adds a row. */
  z.object({
    type: z.literal('saveRow'),
    table,
    expected: z.nullable(expectedRow),
    values,
  }),
  /** Names its item, which is created if it is new. */
  z.object({
    type: z.literal('saveOffering'),
    expected: z.nullable(draftRowSchemas.offerings),
    item: z.pick(draftRowSchemas.items, { name: true, categoryId: true }),
    values: z.pick(draftRowSchemas.offerings, {
      boothId: true,
      priceCents: true,
      note: true,
      soldOut: true,
    }),
  }),
  z.object({ type: z.literal('deleteRow'), table, expected: expectedRow }),
  z.object({
    type: z.literal('mergeItems'),
    sourceId: z.string(),
    targetId: z.string(),
  }),
]);

export type DraftEdit = z.output<typeof draftEditSchema>;
type EditOfType<Type> = Extract<DraftEdit, { type: Type }>;

/** A refused change. Its message is for the organizer. */
export class EditConflictError extends Error {}

function getRow<Row extends { id: string }>(
  rows: readonly Row[],
  rowId: string,
): Row {
  const row = rows.find(({ id }) => id === rowId);
  if (!row) {
    throw new EditConflictError(
      'Someone else removed this while you were editing. Nothing was saved.',
    );
  }
  return row;
}

export function assertUnchanged(current: unknown, expected: unknown): void {
  if (!isEqualJson(current, expected)) {
    throw new EditConflictError(
      'Someone else changed this while you were editing, so yours was not saved. Open it again to see their change.',
    );
  }
}

function putRow(
  draft: Draft,
  tableName: DraftTableName,
  row: { id: string },
): Draft {
  const rows: readonly { id: string }[] = draft[tableName];
  const isNew = !rows.some(({ id }) => id === row.id);
  return {
    ...draft,
    [tableName]: isNew
      ? [...rows, row]
      : rows.map(other => (other.id === row.id ? row : other)),
  };
}

export function findItemByName(
  draft: Draft,
  name: string,
): DraftRow<'items'> | undefined {
  const key = getNameKey(name);
  return draft.items.find(item =>
    [item.name, ...item.aliases].some(other => getNameKey(other) === key),
  );
}

function saveItem(draft: Draft, item: DraftRow<'items'>): Draft {
  const namesake = findItemByName(draft, item.name);
  if (namesake && namesake.id !== item.id) {
    throw new EditConflictError(
      `That name belongs to “${namesake.name}”. Merge the two instead.`,
    );
  }
  const earlierNames = draft.items
    .filter(({ id }) => id === item.id)
    .map(({ name }) => name);
  return putRow(draft, 'items', addAliases(item, earlierNames));
}

function saveRow(
  draft: Draft,
  edit: EditOfType<'saveRow'>,
  { createId }: IdFactory,
): Draft {
  const { orgName, name, title, text, startAt, expiresAt } = edit.values;
  const id =
    edit.expected?.id ??
    createId(
      edit.table,
      [orgName, name, title, text, startAt, expiresAt].join(' '),
    );
  const row = draftRowSchemas[edit.table].parse({ ...edit.values, id });
  if ('stageId' in row) {
    getRow(draft.places, row.stageId);
  }
  return 'aliases' in row
    ? saveItem(draft, row)
    : putRow(draft, edit.table, row);
}

function saveOffering(
  draft: Draft,
  edit: EditOfType<'saveOffering'>,
  idFactory: IdFactory,
): Draft {
  const { expected } = edit;
  const booth = getRow(draft.booths, edit.values.boothId);
  const knownItem = findItemByName(draft, edit.item.name);
  const item = knownItem
    ? { ...knownItem, categoryId: edit.item.categoryId ?? knownItem.categoryId }
    : {
        ...edit.item,
        id: idFactory.createId('items', edit.item.name),
        tags: [],
        aliases: [],
      };

  // Other food, or another booth, is a new offering: a starred id must never change its meaning.
  const identity =
    expected?.itemId === item.id && expected.boothId === booth.id
      ? { id: expected.id, mergedIds: expected.mergedIds }
      : { id: idFactory.createOfferingId(booth.orgName, item.name) };
  const offering = { ...identity, ...edit.values, itemId: item.id };
  const offerings = expected
    ? draft.offerings.map(other =>
        other.id === expected.id ? offering : other,
      )
    : [...draft.offerings, offering];
  return { ...putRow(draft, 'items', item), offerings };
}

function deleteRow(draft: Draft, edit: EditOfType<'deleteRow'>): Draft {
  const eventCount = draft.events.filter(
    event => event.stageId === edit.expected.id,
  ).length;
  if (eventCount > 0) {
    throw new EditConflictError(
      `This stage has ${formatCount(eventCount, 'event')}. Move or remove them first.`,
    );
  }
  return {
    ...draft,
    [edit.table]: draft[edit.table].filter(({ id }) => id !== edit.expected.id),
  };
}

function applyEdit(draft: Draft, edit: DraftEdit, idFactory: IdFactory): Draft {
  if (edit.type === 'mergeItems') {
    const source = getRow(draft.items, edit.sourceId);
    const target = getRow(draft.items, edit.targetId);
    return source === target ? draft : mergeItems(draft, source, target);
  }
  if (edit.type === 'setSection') {
    assertUnchanged(draft[edit.section], edit.expected);
    const edited = {
      ...draft,
      [edit.section]: draftSchema.shape[edit.section].parse(edit.value),
    };
    return keepWallTimes(edited, draft.festival.timeZone);
  }

  if (edit.expected) {
    const rows: readonly { id: string }[] =
      draft[edit.type === 'saveOffering' ? 'offerings' : edit.table];
    assertUnchanged(getRow(rows, edit.expected.id), edit.expected);
  }
  switch (edit.type) {
    case 'saveRow':
      return saveRow(draft, edit, idFactory);
    case 'saveOffering':
      return saveOffering(draft, edit, idFactory);
    case 'deleteRow':
      return deleteRow(draft, edit);
  }
}

/** Throws `EditConflictError` for a refused edit, and a zod error for invalid values. */
export function applyDraftEdits(
  draft: Draft,
  edits: readonly DraftEdit[],
  idFactory: IdFactory,
): Draft {
  return removeDanglingReferences(
    edits.reduce((result, edit) => applyEdit(result, edit, idFactory), draft),
  );
}
