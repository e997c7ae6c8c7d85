import { useId, type ChangeEvent, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { Field } from './fields';
import { PositionButton } from './PositionButton';

interface FieldInputProps {
  field: Field;
  control: Control<Record<string, string>>;
  isValid: (text: string) => boolean;
}

export function FieldInput({
  field,
  control,
  isValid,
}: FieldInputProps): ReactElement {
  const id = useId();
  const { field: input, fieldState } = useController({
    name: field.name,
    control,
    rules: { validate: text => isValid(text) || field.errorMessage },
  });
  const note = fieldState.error?.message ?? field.hint;
  const inputProps = {
    ...input,
    id,
    'aria-invalid': fieldState.invalid,
    'aria-describedby': note && `${id}-note`,
  };

  if (field.control === 'checkbox') {
    const setChecked = (event: ChangeEvent<HTMLInputElement>): void =>
      input.onChange(event.target.checked ? 'on' : '');
    return (
      <label className="checkbox">
        <input
          {...inputProps}
          type="checkbox"
          checked={input.value !== ''}
          onChange={setChecked}
        />
        {field.label}
      </label>
    );
  }

  return (
    <div className="field">
      <label htmlFor={id}>{field.label}</label>
      {field.control === 'textarea' && <textarea {...inputProps} rows={4} />}
      {field.control === 'select' && (
        <select {...inputProps}>
          {field.options?.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      )}
      {field.control !== 'textarea' && field.control !== 'select' && (
        <input
          {...inputProps}
          type={field.control}
          inputMode={field.inputMode}
          autoComplete={field.autoComplete ?? 'off'}
          list={field.suggestions && `${id}-suggestions`}
        />
      )}
      {field.suggestions && (
        <datalist id={`${id}-suggestions`}>
          {[...new Set(field.suggestions)].map(suggestion => (
            <option key={suggestion} value={suggestion} />
          ))}
        </datalist>
      )}
      {note && (
        <small
          id={`${id}-note`}
          className={fieldState.invalid ? 'field-error' : undefined}
        >
          {note}
        </small>
      )}
      {field.canUsePosition && (
        <PositionButton fieldLabel={field.label} onLocate={input.onChange} />
      )}
    </div>
  );
}
