import { useMemo, type ReactElement } from 'react';
import { Button, Page, RowList } from '../components';
import { useErrorToast, useLive, useLiveChange } from '../hooks';
import { listTableRows } from './Tables/tableEditors';

export function SoldOutScreen(): ReactElement {
  const { content } = useLive();
  const liveChange = useLiveChange();
  const errorToast = useErrorToast();
  const rows = useMemo(() => listTableRows(content, 'offerings'), [content]);

  return (
    <Page
      title="Mark food sold out"
      description="Search by food or booth. Search “sold out” to see what is marked."
    >
      <RowList
        rows={rows}
        noun={['offering']}
        emptyMessage="No menus are published yet."
        renderActions={({ id, soldOut }, { title, detail }) => {
          const label = soldOut ? 'Mark available' : 'Mark sold out';
          return (
            <Button
              variant={soldOut ? 'soft' : 'danger'}
              aria-label={`${label}: ${title}, ${detail}`}
              disabled={liveChange.isPending}
              onClick={() =>
                liveChange.mutate(
                  { type: 'setSoldOut', offeringId: id, soldOut: !soldOut },
                  errorToast,
                )
              }
            >
              {label}
            </Button>
          );
        }}
      />
    </Page>
  );
}
