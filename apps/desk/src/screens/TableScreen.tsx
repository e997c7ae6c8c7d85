import { ROW_NOUNS, type DraftRow } from '@boothwalk/shared/domain/draft';
import { faPlus } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { Button, Page, RowList } from '../components';
import { useDraft } from '../hooks';
import { RowDialog } from './Tables/RowDialog';
import { SideAssigner } from './Tables/SideAssigner';
import {
  listTableRows,
  TABLE_EDITORS,
  type EditableTable,
} from './Tables/tableEditors';

interface TableScreenProps {
  table: EditableTable;
}

export function TableScreen({ table }: TableScreenProps): ReactElement {
  const draft = useDraft().content;
  const rows = useMemo(() => listTableRows(draft, table), [draft, table]);
  const [dialog, setDialog] = useState<{
    row: DraftRow<EditableTable> | null;
  } | null>(null);
  const { title, description } = TABLE_EDITORS[table];
  const noun = ROW_NOUNS[table];

  const addButton = (
    <Button
      variant="primary"
      icon={faPlus}
      onClick={() => setDialog({ row: null })}
    >
      Add {noun[0]}
    </Button>
  );
  return (
    <Page title={title} description={description} actions={addButton}>
      {table === 'booths' && <SideAssigner />}
      <RowList
        rows={rows}
        noun={noun}
        emptyMessage={
          <>
            Nothing here yet. Add one, or{' '}
            <Link to="/import">import a spreadsheet</Link>.
          </>
        }
        onSelect={row => setDialog({ row })}
      />
      {dialog && (
        <RowDialog
          table={table}
          row={dialog.row}
          onClose={() => setDialog(null)}
        />
      )}
    </Page>
  );
}
