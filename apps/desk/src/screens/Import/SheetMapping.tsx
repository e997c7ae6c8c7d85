import { formatCount } from '@boothwalk/shared/domain';
import {
  SHEET_KINDS,
  SHEETS,
  type ImportOptions,
  type SheetSummary,
} from '@boothwalk/shared/domain/deskApi';
import type { ReactElement } from 'react';

interface SheetMappingProps {
  sheet: SheetSummary;
  options: ImportOptions;
  onChange: (changes: ImportOptions) => void;
}

/** What a sheet was read as, and which column went where. Both can be changed. */
export function SheetMapping({
  sheet,
  options,
  onChange,
}: SheetMappingProps): ReactElement {
  const { name, kind, headers, rowCount } = sheet;
  const columns = options.columns?.[name] ?? sheet.columns;

  function changeKind(value: string): void {
    const { [name]: discardedColumns, ...otherColumns } = options.columns ?? {};
    const newKind = SHEET_KINDS.find(candidate => candidate === value) ?? null;
    onChange({
      sheetKinds: { ...options.sheetKinds, [name]: newKind },
      columns: otherColumns,
    });
  }

  function changeColumn(field: string, value: string): void {
    const others = Object.entries(columns).filter(
      ([otherField, index]) => otherField !== field && String(index) !== value,
    );
    const newColumns = Object.fromEntries(
      value === '' ? others : [...others, [field, Number(value)]],
    );
    onChange({
      sheetKinds: { ...options.sheetKinds, [name]: kind },
      columns: { ...options.columns, [name]: newColumns },
    });
  }

  return (
    <details>
      <summary>
        {name}{' '}
        <span className="secondary">
          ·{' '}
          {kind
            ? `${SHEETS[kind].names[0]}, ${formatCount(rowCount, 'row')}`
            : 'skipped'}
        </span>
      </summary>
      <div className="mapping">
        <label className="field">
          This sheet holds
          <select
            value={kind ?? ''}
            onChange={event => changeKind(event.target.value)}
          >
            <option value="">Nothing to import</option>
            {SHEET_KINDS.map(option => (
              <option key={option} value={option}>
                {SHEETS[option].names[0]}
              </option>
            ))}
          </select>
        </label>
        {Object.entries<readonly string[]>(kind ? SHEETS[kind].fields : {}).map(
          ([field, [label]]) => (
            <label key={field} className="field">
              {label}
              <select
                value={columns[field] ?? ''}
                onChange={event => changeColumn(field, event.target.value)}
              >
                <option value="">Not in this sheet</option>
                {headers.map((header, index) => (
                  <option key={index} value={index}>
                    {header || `Column ${index + 1}`}
                  </option>
                ))}
              </select>
            </label>
          ),
        )}
      </div>
    </details>
  );
}
