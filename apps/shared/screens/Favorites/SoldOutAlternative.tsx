import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, AppText } from '../../components';
import { PLAN_STRINGS, SPACING } from '../../constants';
import { compareOfferings, formatDistance, type Offering } from '../../domain';
import {
  useContentIndex,
  useSetFavorite,
  useVisitorPosition,
} from '../../hooks';

interface SoldOutAlternativeProps {
  offering: Offering;
}

/** Offers to move the star to the nearest booth that still has the item. */
export function SoldOutAlternative({
  offering,
}: SoldOutAlternativeProps): ReactElement {
  const index = useContentIndex();
  const { origin } = useVisitorPosition();
  const setFavorite = useSetFavorite();
  const alternative = compareOfferings(index, offering.itemId, origin).find(
    row => !row.offering.soldOut,
  );
  if (!alternative) {
    return (
      <AppText
        variant="caption"
        color="textSecondary"
        style={styles.alternative}
      >
        {PLAN_STRINGS.soldOutEverywhere}
      </AppText>
    );
  }
  return (
    <ActionButton
      label={PLAN_STRINGS.formatSwitch(
        alternative.booth.number,
        formatDistance(alternative.meters),
      )}
      onPress={() => {
        setFavorite(alternative.offering.id, true);
        setFavorite(offering.id, false);
      }}
      style={styles.alternative}
    />
  );
}

const styles = StyleSheet.create({
  alternative: {
    marginRight: SPACING.gutter,
    marginTop: SPACING.xs,
    marginBottom: SPACING.md,
  },
});
