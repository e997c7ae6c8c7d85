import {
  draftRowSchemas,
  ROW_NOUNS,
  type DraftEdit,
  type DraftRow,
} from '@boothwalk/shared/domain/draft';
import { useState, type ReactElement } from 'react';
import { Alert, Button } from '../../components';
import { FormDialog } from '../../forms';
import { useDraft, useDraftEdits, useFeedback } from '../../hooks';
import { MergeDialog } from './MergeDialog';
import type { TableEditor } from './tableEditor.types';
import { TABLE_EDITORS, type EditableTable } from './tableEditors';

type AnyRow = DraftRow<EditableTable>;
type FormValues = Record<string, unknown>;

interface RowDialogProps {
  table: EditableTable;
  /** The row as it was when the dialog opened, or null to add one. */
  row: AnyRow | null;
  onClose: () => void;
}

/** An offering's form also holds its item's name and category. The server validates the edit's shape. */
function createSaveEdit(
  table: EditableTable,
  expected: AnyRow | null,
  values: FormValues,
): DraftEdit {
  return table === 'offerings'
    ? ({ type: 'saveOffering', expected, item: values, values } as DraftEdit)
    : { type: 'saveRow', table, expected, values };
}

export function RowDialog({
  table,
  row,
  onClose,
}: RowDialogProps): ReactElement {
  const draft = useDraft().content;
  const { askConfirmation, showToast } = useFeedback();
  const saving = useDraftEdits();
  const removal = useDraftEdits();
  const [isMerging, setIsMerging] = useState(false);
  const editor: TableEditor<AnyRow> = TABLE_EDITORS[table];
  const [noun] = ROW_NOUNS[table];
  const soldItem =
    row && 'itemId' in row
      ? draft.items.find(item => item.id === row.itemId)
      : undefined;

  async function saveRow(values: FormValues): Promise<void> {
    editor.checkRow?.(values as AnyRow, draft);
    await saving.mutateAsync([createSaveEdit(table, row, values)]);
    showToast('Saved in the draft.');
  }

  async function removeRow(expected: AnyRow): Promise<void> {
    const message = `${editor.removalNote ?? ''} Nothing changes for visitors until you publish.`;
    if (
      await askConfirmation({
        title: `Remove this ${noun}?`,
        message,
        confirmLabel: `Remove ${noun}`,
      })
    ) {
      removal.mutate([{ type: 'deleteRow', table, expected }], {
        onSuccess: onClose,
      });
    }
  }

  if (isMerging && row && 'aliases' in row) {
    return <MergeDialog item={row} onClose={onClose} />;
  }
  return (
    <FormDialog<FormValues>
      title={`${row ? 'Edit' : 'Add'} ${noun}`}
      fields={editor.listFields(draft)}
      schemas={{
        ...draftRowSchemas.items.shape,
        ...draftRowSchemas[table].shape,
      }}
      initialValues={{
        name: soldItem?.name,
        ...(row ?? editor.getDefaults?.(draft)),
      }}
      submitLabel="Save"
      onSubmit={saveRow}
      onClose={onClose}
      actions={
        row && (
          <>
            <Button variant="danger" onClick={() => removeRow(row)}>
              Remove
            </Button>
            {table === 'items' && (
              <Button onClick={() => setIsMerging(true)}>Merge…</Button>
            )}
          </>
        )
      }
    >
      {removal.error && <Alert severity="error">{removal.error.message}</Alert>}
    </FormDialog>
  );
}
