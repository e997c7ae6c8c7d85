import type {
  Draft,
  DraftRow,
  DraftTableName,
} from '@boothwalk/shared/domain/draft';
import type { ListedRow } from '../../components';
import {
  boothEditor,
  categoryEditor,
  itemEditor,
  offeringEditor,
} from './foodEditors';
import { eventEditor, rideEditor } from './programEditors';
import { areaEditor, crossStreetEditor, placeEditor } from './siteEditors';
import type { TableEditor } from './tableEditor.types';

/** Notices are posted and taken down on the Today page. */
export type EditableTable = Exclude<DraftTableName, 'notices'>;

export const TABLE_EDITORS: {
  [Table in EditableTable]: TableEditor<DraftRow<Table>>;
} = {
  booths: boothEditor,
  offerings: offeringEditor,
  items: itemEditor,
  categories: categoryEditor,
  places: placeEditor,
  crossStreets: crossStreetEditor,
  areas: areaEditor,
  events: eventEditor,
  rides: rideEditor,
};

export function listTableRows<Table extends EditableTable>(
  draft: Draft,
  table: Table,
): ListedRow<DraftRow<Table>>[] {
  return TABLE_EDITORS[table]
    .listRows(draft)
    .map(listed => ({ ...listed, key: listed.row.id }));
}
