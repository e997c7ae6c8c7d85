import {
  draftRowSchemas,
  findItemByName,
  type DraftRow,
} from '@boothwalk/shared/domain/draft';
import type { ReactElement } from 'react';
import { createTextField, FieldError, FormDialog } from '../../forms';
import { useDraft, useDraftEdits, useFeedback } from '../../hooks';

interface MergeDialogProps {
  item: DraftRow<'items'>;
  onClose: () => void;
}

export function MergeDialog({ item, onClose }: MergeDialogProps): ReactElement {
  const draft = useDraft().content;
  const { showToast } = useFeedback();
  const edits = useDraftEdits();
  const suggestions = draft.items
    .filter(({ id }) => id !== item.id)
    .map(({ name }) => name);

  async function mergeItem({ name }: { name: string }): Promise<void> {
    const target = findItemByName(draft, name);
    if (!target || target.id === item.id) {
      throw new FieldError('name', 'Choose another item from the list.');
    }
    await edits.mutateAsync([
      { type: 'mergeItems', sourceId: item.id, targetId: target.id },
    ]);
    showToast(`Merged into “${target.name}” in the draft.`);
  }

  return (
    <FormDialog<{ name: string }>
      title={`Merge “${item.name}”`}
      fields={[createTextField('name', 'Merge into', { suggestions })]}
      schemas={draftRowSchemas.items.shape}
      initialValues={{}}
      submitLabel="Merge"
      onSubmit={mergeItem}
      onClose={onClose}
    >
      <p className="secondary">
        Its booths move to the other item, visitors keep their stars, and the
        next import remembers the merge. A dietary tag stays only if both items
        have it.
      </p>
    </FormDialog>
  );
}
