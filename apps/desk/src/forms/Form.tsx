import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type * as z from 'zod/mini';
import { Alert, Button } from '../components';
import { FieldInput } from './FieldInput';
import type { Field } from './fields';

/** In order of preference. */
const EMPTY_VALUES = [undefined, null, false, '', []];

/** Thrown by `onSubmit` for a rule that spans several fields. */
export class FieldError extends Error {
  constructor(
    readonly fieldName: string,
    message: string,
  ) {
    super(message);
  }
}

export interface FormProps<Values> {
  fields: Field[];
  /** The server's own schema of each field. */
  schemas: { [Name in keyof Values]: z.ZodMiniType<Values[Name]> };
  initialValues: Partial<NoInfer<Values>>;
  submitLabel: string;
  /** Gets `initialValues` with the fields' values over them. What it throws is shown, and the typed text stays. */
  onSubmit: (values: Values) => Promise<unknown>;
  onDirtyChange?: (isDirty: boolean) => void;
  /** Buttons beside the submit button. */
  actions?: ReactNode;
}

export function Form<Values extends object>(
  props: FormProps<Values>,
): ReactElement {
  const {
    fields,
    initialValues,
    submitLabel,
    onSubmit,
    onDirtyChange,
    actions,
  } = props;
  const schemas: Record<string, z.ZodMiniType> = props.schemas;

  function formatInitialValue(field: Field): string {
    const value: unknown = Reflect.get(initialValues, field.name) ?? null;
    return value === null
      ? (field.options?.[0]?.value ?? '')
      : field.format(value as never);
  }

  function matchesSchema(field: Field, value: unknown): boolean {
    return schemas[field.name]?.safeParse(value).success ?? false;
  }

  function parseText(field: Field, text: string): unknown {
    return text.trim() === ''
      ? EMPTY_VALUES.find(value => matchesSchema(field, value))
      : field.parse(text);
  }

  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: Object.fromEntries(
      fields.map(field => [field.name, formatInitialValue(field)]),
    ),
  });
  const { isDirty, isSubmitting, errors } = formState;
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);

  async function submitTexts(texts: Record<string, string>): Promise<void> {
    const values = Object.fromEntries(
      fields.map(field => [
        field.name,
        parseText(field, texts[field.name] ?? ''),
      ]),
    );
    try {
      await onSubmit({ ...initialValues, ...values } as Values);
    } catch (error) {
      setError(
        error instanceof FieldError ? error.fieldName : 'root',
        { message: (error as Error).message },
        { shouldFocus: true },
      );
    }
  }

  return (
    <form className="stack" noValidate onSubmit={handleSubmit(submitTexts)}>
      {fields.map(field => (
        <FieldInput
          key={field.name}
          field={field}
          control={control}
          isValid={text => matchesSchema(field, parseText(field, text))}
        />
      ))}
      <footer className="actions">
        {errors.root && <Alert severity="error">{errors.root.message}</Alert>}
        {actions}
        <Button type="submit" variant="primary" disabled={isSubmitting}>
          {submitLabel}
        </Button>
      </footer>
    </form>
  );
}
