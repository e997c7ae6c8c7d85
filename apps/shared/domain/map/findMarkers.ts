import {
  FEATURE_KIND_LABELS,
  normalizeBoothNumber,
  type FeatureKind,
} from '../content';
import { createWordFilter } from '../text';
import type { MapMarker } from './mapScene';

const KIND_SYNONYMS: Partial<Record<FeatureKind, string>> = {
  restroom: 'toilet bathroom',
  firstAid: 'medical',
  atm: 'cash',
  halfPot: 'raffle',
};

function getSearchText({ label, kind, accessible, booth }: MapMarker): string {
  return [
    label,
    booth?.number,
    FEATURE_KIND_LABELS[kind],
    KIND_SYNONYMS[kind],
    accessible && 'accessible wheelchair',
  ]
    .filter(Boolean)
    .join(' ');
}

/** A booth by its exact number, or else the markers whose name or kind has every word of `query`. */
export function findMarkers<Marker extends MapMarker>(
  markers: readonly Marker[],
  query: string,
): readonly Marker[] {
  const boothNumber = normalizeBoothNumber(query);
  const numbered = markers.filter(
    ({ booth }) => booth && normalizeBoothNumber(booth.number) === boothNumber,
  );
  if (numbered.length > 0) {
    return numbered;
  }
  return createWordFilter(markers, getSearchText)(query);
}
