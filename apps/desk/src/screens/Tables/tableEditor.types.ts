import type { Draft } from '@boothwalk/shared/domain/draft';
import type { RowSummary } from '../../components';
import type { Field } from '../../forms';

/** How one table of the draft is listed and edited. */
export interface TableEditor<Row> {
  title: string;
  description: string;
  /** Every row with its summary, in the order in which they are shown. */
  listRows(draft: Draft): (RowSummary & { row: Row })[];
  listFields(draft: Draft): Field[];
  getDefaults?(draft: Draft): Partial<Row>;
  /** Throws `FieldError` for a rule that spans several fields. */
  checkRow?(row: Row, draft: Draft): void;
  /** What else goes when a row is removed. */
  removalNote?: string;
}
