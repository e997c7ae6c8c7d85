import type { DraftRow } from '../draft';

export const AREA_KIND_LABELS: Record<DraftRow<'areas'>['kind'], string> = {
  lawn: 'Lawn',
  midway: 'Midway',
  plaza: 'Plaza',
  parking: 'Parking',
  water: 'Pond',
};

export const CROSS_STREET_LABEL = 'Cross street';
