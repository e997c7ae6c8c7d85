import type { ReactElement } from 'react';
import { FOOD_STRINGS } from '../constants';
import type { OfferingDetails } from '../domain';
import { useHasFavorite, useSetFavorite } from '../hooks';
import { StarButton } from './StarButton';

export function OfferingStar({
  offering,
  item,
  booth,
}: OfferingDetails): ReactElement {
  const isStarred = useHasFavorite(({ id }) => id === offering.id);
  const setFavorite = useSetFavorite();
  return (
    <StarButton
      testID="offering-star"
      label={FOOD_STRINGS.formatStarAtBooth(item.name, booth.number)}
      isStarred={isStarred}
      onPress={() => setFavorite(offering.id, !isStarred)}
    />
  );
}
