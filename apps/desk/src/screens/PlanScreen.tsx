import { buildMapScene, type Point } from '@boothwalk/shared/domain';
import { faMinus, faPen, faPlus } from '@fortawesome/free-solid-svg-icons';
import { useMemo, useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { Alert, Button, Page } from '../components';
import { useDraft, useDraftEdits, useErrorToast, useFeedback } from '../hooks';
import { PLAN_MARGIN, PlanCanvas } from './Plan/PlanCanvas';
import {
  createMoveEdit,
  listMovableRows,
  previewDraft,
  type MovableRow,
} from './Plan/planModel';
import { RowDialog } from './Tables/RowDialog';
import { SideAssigner } from './Tables/SideAssigner';

const ZOOM_STEP = 1.8;
const MAX_ZOOM_LEVEL = 4;

export default function PlanScreen(): ReactElement {
  const draft = useDraft().content;
  const { showToast } = useFeedback();
  const edits = useDraftEdits();
  const errorToast = useErrorToast();
  const [frame, setFrame] = useState<HTMLElement | null>(null);
  const [zoomLevel, setZoomLevel] = useState(0);
  const [selectedId, setSelectedId] = useState<string>();
  const [edited, setEdited] = useState<MovableRow>();
  const scene = useMemo(
    () => buildMapScene(previewDraft(draft), innerHeight > innerWidth),
    [draft],
  );
  const rows = useMemo(() => listMovableRows(draft, scene), [draft, scene]);
  const selected = rows.find(({ row }) => row.id === selectedId);
  const fitScale =
    ((frame?.clientWidth ?? 0) - 2 * PLAN_MARGIN) / scene.extent.width;

  function moveSelected(point: Point): void {
    if (selected && !edits.isPending) {
      const onSuccess = (): void =>
        showToast(`${selected.label} moved in the draft.`);
      edits.mutate([createMoveEdit(draft, selected, scene.toLatLng(point))], {
        ...errorToast,
        onSuccess,
      });
    }
  }

  if (!scene.street && scene.markers.length === 0) {
    return (
      <Page title="Plan">
        <Alert severity="info">
          The plan is drawn from the street’s two ends.{' '}
          <Link to="/festival">Set them first</Link>
        </Alert>
      </Page>
    );
  }
  return (
    <Page
      title="Plan"
      description="The plan that visitors will see. Pick anything, then drag it, or edit its location in words."
    >
      <SideAssigner />
      <div className="plan-tools">
        <select
          aria-label="What to move"
          value={selectedId ?? ''}
          onChange={event => setSelectedId(event.target.value)}
        >
          <option value="">Pick something to move</option>
          {rows.map(({ row, label, point }) => (
            <option key={row.id} value={row.id}>
              {point ? label : `${label} (not on the map)`}
            </option>
          ))}
        </select>
        <Button
          icon={faPen}
          disabled={!selected}
          onClick={() => setEdited(selected)}
        >
          Edit
        </Button>
        <Button
          icon={faMinus}
          aria-label="Zoom out"
          disabled={zoomLevel === 0}
          onClick={() => setZoomLevel(zoomLevel - 1)}
        />
        <Button
          icon={faPlus}
          aria-label="Zoom in"
          disabled={zoomLevel === MAX_ZOOM_LEVEL}
          onClick={() => setZoomLevel(zoomLevel + 1)}
        />
      </div>
      {selected && !selected.point && (
        <Alert severity="info">Tap the plan where {selected.label} goes.</Alert>
      )}
      <div
        ref={setFrame}
        className="plan-frame"
        role="group"
        aria-label="Plan"
        tabIndex={0}
      >
        {frame && (
          <PlanCanvas
            scene={scene}
            scale={fitScale * ZOOM_STEP ** zoomLevel}
            selected={selected}
            onSelect={setSelectedId}
            onMove={moveSelected}
          />
        )}
      </div>
      {edited && (
        <RowDialog
          table={edited.table}
          row={edited.row}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Page>
  );
}
