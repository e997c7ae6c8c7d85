import { createWordFilter, formatCount } from '@boothwalk/shared/domain';
import { useWindowVirtualizer } from '@tanstack/react-virtual';
import {
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

const ESTIMATED_ROW_HEIGHT = 64;

export interface RowSummary {
  title: string;
  detail: string;
  /** A price or a count, at the end of the row. */
  value?: string;
  /** Something that needs attention. */
  badge?: string | false;
}

export interface ListedRow<Row> extends RowSummary {
  key: string;
  row: Row;
}

interface RowListProps<Row> {
  rows: ListedRow<Row>[];
  noun: [singular: string, plural?: string];
  emptyMessage: ReactNode;
  /** Makes each whole row a button. */
  onSelect?: (row: Row) => void;
  renderActions?: (row: Row, summary: RowSummary) => ReactNode;
}

export function RowText({
  title,
  detail,
  value,
  badge,
}: RowSummary): ReactElement {
  return (
    <>
      <span className="row-text">
        <strong>{title}</strong>
        <span className="secondary">{detail}</span>
      </span>
      {badge && <span className="badge">{badge}</span>}
      {value && <span className="row-value">{value}</span>}
    </>
  );
}

/** A searchable list that renders only the rows near the screen. */
export function RowList<Row>({
  rows,
  noun,
  emptyMessage,
  onSelect,
  renderActions,
}: RowListProps<Row>): ReactElement {
  const [query, setQuery] = useState('');
  const [listElement, setListElement] = useState<HTMLElement | null>(null);
  const deferredQuery = useDeferredValue(query);
  const filterRows = useMemo(
    () =>
      createWordFilter(
        rows,
        row => `${row.title} ${row.detail} ${row.badge || ''}`,
      ),
    [rows],
  );
  const matches = useMemo(
    () => filterRows(deferredQuery),
    [filterRows, deferredQuery],
  );
  const scrollMargin = listElement?.offsetTop ?? 0;
  const virtualizer = useWindowVirtualizer({
    count: matches.length,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    overscan: 6,
    scrollMargin,
    useFlushSync: false,
  });

  if (rows.length === 0) {
    return <p className="empty">{emptyMessage}</p>;
  }
  return (
    <div>
      <input
        type="search"
        aria-label="Search"
        placeholder="Search"
        value={query}
        onChange={event => setQuery(event.target.value)}
      />
      <p className="list-count" aria-live="polite">
        {matches.length === 0
          ? 'Nothing matches. Try fewer words.'
          : formatCount(matches.length, ...noun)}
      </p>
      <ul
        ref={setListElement}
        className="virtual-list"
        style={{ height: virtualizer.getTotalSize() }}
      >
        {virtualizer.getVirtualItems().map(({ index, start }) => {
          const { key, row, ...summary } = matches[index] as ListedRow<Row>;
          return (
            <li
              key={key}
              ref={virtualizer.measureElement}
              data-index={index}
              style={{ top: start - scrollMargin }}
            >
              {onSelect ? (
                <button
                  type="button"
                  className="row"
                  onClick={() => onSelect(row)}
                >
                  <RowText {...summary} />
                </button>
              ) : (
                <div className="row">
                  <RowText {...summary} />
                  {renderActions?.(row, summary)}
                </div>
              )}
            </li>
          );
        })}
      </ul>
    </div>
  );
}
