import { formatInteger } from '@boothwalk/shared/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components';

const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 200;

interface PagedListProps<Row> {
  rows: Row[];
  renderRow: (row: Row, index: number) => ReactElement;
}

export function PagedList<Row>({
  rows,
  renderRow,
}: PagedListProps<Row>): ReactElement {
  const [rowLimit, setRowLimit] = useState(FIRST_PAGE_SIZE);
  return (
    <div className="paged-list">
      {rows.slice(0, rowLimit).map(renderRow)}
      {rows.length > rowLimit && (
        <Button
          variant="plain"
          onClick={() => setRowLimit(rowLimit + PAGE_SIZE)}
        >
          Show more ({formatInteger(rows.length - rowLimit)} left)
        </Button>
      )}
    </div>
  );
}
