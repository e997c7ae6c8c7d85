import { groupBy, indexById } from '../collections';
import type { ContentBundle, PlanDrawing } from '../content';
import { getDistanceMeters, METERS_PER_FOOT } from '../geo';
import { OTHER_CATEGORY } from './assembleBundle';
import { AREA_KINDS, type Draft } from './draft.schema';
import { createIdFactory, type IdFactory } from './ids';
import { createEmptyDraft } from './newDraft';
import { toCoordinatesPosition } from './positionText';

function recoverAreas(
  plan: PlanDrawing,
  { createId }: IdFactory,
): Draft['areas'] {
  const areaShapes = plan.shapes.flatMap(shape => {
    const kind = AREA_KINDS.find(areaKind => areaKind === shape.kind);
    const [first, second, third] = shape.points.map(([lat, lng]) => ({
      lat,
      lng,
    }));
    if (!kind || !first || !second || !third) {
      return [];
    }
    const lengthFeet = Math.round(
      getDistanceMeters(first, second) / METERS_PER_FOOT,
    );
    const depthFeet = Math.round(
      getDistanceMeters(second, third) / METERS_PER_FOOT,
    );
    return [{ kind, lengthFeet, depthFeet }];
  });
  // drawPlan writes the areas' shapes and labels in the same order.
  return plan.labels
    .filter(label => label.kind === 'area')
    .flatMap((label, index) => {
      const shape = areaShapes[index];
      const id = createId('areas', label.text);
      return shape
        ? [
            {
              ...shape,
              id,
              name: label.text,
              position: toCoordinatesPosition(label),
            },
          ]
        : [];
    });
}

/** A draft with the bundle's content and ids, in which every position is a coordinate. */
export function convertBundleToDraft(bundle: ContentBundle): Draft {
  const empty = createEmptyDraft(bundle.timeZone);
  const idFactory = createIdFactory(empty, bundle);
  const plan = bundle.plan ?? { shapes: [], labels: [] };
  const features = indexById(bundle.mapFeatures);
  const retiredByReplacementId = groupBy(
    bundle.retiredOfferings ?? [],
    retired => retired.replacedById,
  );

  return {
    festival: {
      ...empty.festival,
      ...bundle.festival,
      creditPriceCents: bundle.festival?.creditPriceCents ?? null,
    },
    street: { ...empty.street, ...plan.street },
    halfPot: bundle.halfPot,
    crossStreets: plan.labels
      .filter(label => label.kind === 'crossStreet')
      .map(label => ({
        id: idFactory.createId('crossStreets', label.text),
        name: label.text,
        position: toCoordinatesPosition(label),
      })),
    areas: recoverAreas(plan, idFactory),
    categories: bundle.categories.filter(({ id }) => id !== OTHER_CATEGORY.id),
    booths: bundle.booths.map(({ lat, lng, walkOrder, ...booth }) => ({
      ...booth,
      order: null,
      coordinates: { lat, lng },
    })),
    items: bundle.menuItems.map(item => ({
      ...item,
      categoryId:
        item.categoryId === OTHER_CATEGORY.id ? null : item.categoryId,
      aliases: [],
    })),
    offerings: bundle.offerings.map(offering => ({
      ...offering,
      mergedIds: retiredByReplacementId.get(offering.id)?.map(({ id }) => id),
    })),
    places: bundle.mapFeatures.flatMap(
      ({ id, kind, label, accessible, ...latLng }) =>
        kind === 'booth' || kind === 'ride'
          ? []
          : [
              {
                id,
                kind,
                name: label,
                accessible,
                position: toCoordinatesPosition(latLng),
              },
            ],
    ),
    events: bundle.events,
    rides: bundle.rides.map(({ featureId, ...ride }) => {
      const feature = features.get(featureId ?? '');
      return {
        ...ride,
        position: feature ? toCoordinatesPosition(feature) : null,
      };
    }),
    notices: bundle.notices ?? [],
  };
}
