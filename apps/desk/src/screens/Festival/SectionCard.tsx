import { formatZoned } from '@boothwalk/shared/domain';
import { faPen } from '@fortawesome/free-solid-svg-icons';
import { useState, type ReactElement } from 'react';
import type * as z from 'zod/mini';
import { Button, Card } from '../../components';
import { FormDialog, type Field } from '../../forms';
import { useDraft, useDraftEdits, useFeedback } from '../../hooks';

type SectionValues = Record<string, unknown>;

interface SectionCardProps {
  section: 'festival' | 'street' | 'halfPot';
  title: string;
  fields: Field[];
  schemas: Record<string, z.ZodMiniType>;
  /** Completes or rejects the form's values before they are saved. */
  prepareValues?: (values: SectionValues) => SectionValues;
}

function describeValue(field: Field, value: unknown, timeZone: string): string {
  if (value === null || value === undefined || value === '') {
    return 'Not set';
  }
  if (field.control === 'datetime-local') {
    return formatZoned(String(value), timeZone, 'EEE, MMM d, y, h:mm a');
  }
  return (
    field.options?.find(option => option.value === value)?.label ??
    field.format(value as never)
  );
}

/** One group of the draft's settings, with a dialog to edit it. */
export function SectionCard({
  section,
  title,
  fields,
  schemas,
  prepareValues,
}: SectionCardProps): ReactElement {
  const draft = useDraft().content;
  const { showToast } = useFeedback();
  const edits = useDraftEdits();
  const current: SectionValues | null = draft[section];
  const [dialog, setDialog] = useState<{
    expected: SectionValues | null;
  } | null>(null);

  async function saveSection(
    expected: SectionValues | null,
    values: SectionValues,
  ): Promise<void> {
    await edits.mutateAsync([
      {
        type: 'setSection',
        section,
        expected,
        value: prepareValues?.(values) ?? values,
      },
    ]);
    showToast('Saved in the draft.');
  }

  const editButton = (
    <Button
      icon={faPen}
      aria-label={`Edit ${title.toLowerCase()}`}
      onClick={() => setDialog({ expected: current })}
    >
      Edit
    </Button>
  );
  return (
    <Card title={title} actions={editButton}>
      <dl>
        {fields.map(field => (
          <div key={field.name}>
            <dt>{field.label}</dt>
            <dd>
              {describeValue(
                field,
                current?.[field.name],
                draft.festival.timeZone,
              )}
            </dd>
          </div>
        ))}
      </dl>
      {dialog && (
        <FormDialog<SectionValues>
          title={title}
          fields={fields}
          schemas={schemas}
          initialValues={dialog.expected ?? {}}
          submitLabel="Save"
          onSubmit={values => saveSection(dialog.expected, values)}
          onClose={() => setDialog(null)}
        />
      )}
    </Card>
  );
}
