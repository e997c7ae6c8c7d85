import { useState } from 'react';
import {
  FEATURE_KINDS,
  findFocusedMarker,
  type MapFocus,
  type MapHighlight,
  type MapMarker,
} from '../../domain';
import { useVisitorPosition } from '../../hooks';

const HIGHLIGHTS: readonly MapHighlight[] = [...FEATURE_KINDS, 'plan'];

export interface MapSelection {
  highlight: MapHighlight | undefined;
  markerId: string | undefined;
  /** Rises each time that the camera should move to the selection. */
  focusCount: number;
}

interface MapSelectionControls {
  selection: MapSelection;
  focusOn(focus: MapFocus): void;
  /** Selects without moving the camera. */
  selectMarker(markerId: string | undefined): void;
}

/** What is selected on the map. It follows `routeFocus`, which other screens and links set. */
export function useMapSelection(
  markers: readonly MapMarker[],
  routeFocus: MapFocus | undefined,
): MapSelectionControls {
  const { origin } = useVisitorPosition();

  function resolveFocus(focus: MapFocus, focusCount: number): MapSelection {
    // A link may hold any text.
    const highlight = HIGHLIGHTS.find(known => known === focus.highlight);
    return {
      highlight,
      markerId: findFocusedMarker(markers, focus, origin)?.id,
      focusCount,
    };
  }

  const [selection, setSelection] = useState(() =>
    resolveFocus(routeFocus ?? {}, 0),
  );
  const [appliedRouteFocus, setAppliedRouteFocus] = useState(routeFocus);

  function focusOn(focus: MapFocus): void {
    setSelection(resolveFocus(focus, selection.focusCount + 1));
  }

  if (routeFocus !== appliedRouteFocus) {
    setAppliedRouteFocus(routeFocus);
    focusOn(routeFocus ?? {});
  }

  return {
    selection,
    focusOn,
    selectMarker: markerId => setSelection({ ...selection, markerId }),
  };
}
