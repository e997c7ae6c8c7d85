import { MAP_STRINGS } from '@boothwalk/shared/constants';
import {
  findMarkerAt,
  layOutMap,
  scalePoint,
  type MapScene,
  type Point,
} from '@boothwalk/shared/domain';
import { FestivalPlan } from '@boothwalk/shared/festivalPlan';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
} from 'react';
import type { MovableRow } from './planModel';

export const PLAN_MARGIN = 30;

const MIN_DRAG_PIXELS = 4;
const KEY_STEPS: Record<string, Point> = {
  ArrowLeft: { x: -2, y: 0 },
  ArrowRight: { x: 2, y: 0 },
  ArrowUp: { x: 0, y: -2 },
  ArrowDown: { x: 0, y: 2 },
};

interface PlanCanvasProps {
  scene: MapScene;
  scale: number;
  selected: MovableRow | undefined;
  onSelect: (rowId: string | undefined) => void;
  onMove: (point: Point) => void;
}

/** A mouse drags any marker. A finger scrolls the plan, and drags only the selected marker's handle. */
export function PlanCanvas({
  scene,
  scale,
  selected,
  onSelect,
  onMove,
}: PlanCanvasProps): ReactElement {
  const { extent } = scene;
  const selectedId = selected?.row.id;
  const handleRef = useRef<HTMLButtonElement>(null);
  const [drag, setDrag] = useState<{ start: Point; current: Point } | null>(
    null,
  );
  const layout = useMemo(
    () => layOutMap(scene, scale, MAP_STRINGS.edges, { selectedId }),
    [scene, scale, selectedId],
  );
  const size = {
    width: extent.width * scale + 2 * PLAN_MARGIN,
    height: extent.height * scale + 2 * PLAN_MARGIN,
  };
  const offset = {
    x: size.width / 2 - extent.x * scale,
    y: size.height / 2 - extent.y * scale,
  };
  const dragged = drag
    ? { x: drag.current.x - drag.start.x, y: drag.current.y - drag.start.y }
    : { x: 0, y: 0 };
  const handlePoint = selected?.point && {
    x: selected.point.x + dragged.x,
    y: selected.point.y + dragged.y,
  };

  useEffect(() => {
    handleRef.current?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [selectedId, scale]);

  function getScenePoint(event: MouseEvent<HTMLElement>): Point {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    return {
      x: (event.clientX - left - offset.x) / scale,
      y: (event.clientY - top - offset.y) / scale,
    };
  }

  function startDrag(event: PointerEvent<HTMLElement>): void {
    const point = getScenePoint(event);
    const isOnHandle = event.target === handleRef.current;
    const marker = findMarkerAt(layout, scalePoint(point, scale));
    if (selected && !selected.point) {
      onMove(point);
      return;
    }
    if (!isOnHandle) {
      onSelect(marker?.id);
    }
    if (isOnHandle || (marker && event.pointerType === 'mouse')) {
      event.currentTarget.setPointerCapture(event.pointerId);
      setDrag({ start: point, current: point });
    }
  }

  function finishDrag(): void {
    if (
      handlePoint &&
      Math.hypot(dragged.x, dragged.y) * scale >= MIN_DRAG_PIXELS
    ) {
      onMove(handlePoint);
    }
    setDrag(null);
  }

  function moveByKey(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (step && handlePoint) {
      event.preventDefault();
      onMove({ x: handlePoint.x + step.x, y: handlePoint.y + step.y });
    }
  }

  return (
    <div
      className="plan-canvas"
      style={size}
      onPointerDown={startDrag}
      onPointerMove={event =>
        drag && setDrag({ ...drag, current: getScenePoint(event) })
      }
      onPointerUp={finishDrag}
      onPointerCancel={() => setDrag(null)}
    >
      <div role="img" aria-label="The festival’s plan">
        <FestivalPlan
          scene={scene}
          layout={layout}
          offsetX={offset.x}
          offsetY={offset.y}
          {...size}
        />
      </div>
      {handlePoint && (
        <button
          ref={handleRef}
          type="button"
          className="plan-handle"
          aria-label={`Move ${selected.label} by dragging, or with the arrow keys`}
          style={{
            left: handlePoint.x * scale + offset.x,
            top: handlePoint.y * scale + offset.y,
          }}
          onKeyDown={moveByKey}
        />
      )}
    </div>
  );
}
