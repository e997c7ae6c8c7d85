import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  Badge,
  Card,
  formatBoothLine,
  layoutStyles,
  NameAndPrice,
  OfferingStar,
  Touchable,
} from '../../components';
import { COMMON_STRINGS, FOOD_STRINGS, SPACING } from '../../constants';
import type { ComparedOffering } from '../../domain';
import { useGuideNavigation, useVisitorPosition } from '../../hooks';

export function OfferingCard({
  offering,
  item,
  booth,
  isNearest,
  hasLowestPrice,
}: ComparedOffering): ReactElement {
  const { origin } = useVisitorPosition();
  const { openBooth, showOnMap } = useGuideNavigation();
  const hasBadge =
    isNearest || hasLowestPrice || offering.soldOut || booth.cashOnly;
  return (
    <Card testID="offering-card" style={styles.card}>
      <Touchable onPress={() => openBooth(booth.id)} style={styles.details}>
        <NameAndPrice name={booth.orgName} priceCents={offering.priceCents} />
        <AppText tabular variant="detail">
          {formatBoothLine(booth, origin)}
        </AppText>
        {!!offering.note && (
          <AppText variant="detail" color="textSecondary">
            {offering.note}
          </AppText>
        )}
        {hasBadge && (
          <View style={[layoutStyles.wrap, styles.badges]}>
            {offering.soldOut && (
              <Badge label={FOOD_STRINGS.soldOut} tint="red" />
            )}
            {isNearest && (
              <Badge
                label={FOOD_STRINGS.nearest}
                tint="blue"
                icon={faLocationArrow}
              />
            )}
            {hasLowestPrice && (
              <Badge
                label={FOOD_STRINGS.lowestPrice}
                tint="green"
                icon={faTag}
              />
            )}
            {booth.cashOnly && (
              <Badge label={FOOD_STRINGS.cashOnly} tint="orange" />
            )}
          </View>
        )}
      </Touchable>
      <View style={styles.actions}>
        <ActionButton
          variant="plain"
          icon={faLocationDot}
          label={COMMON_STRINGS.showOnMap}
          aria-label={`${COMMON_STRINGS.showOnMap}: ${COMMON_STRINGS.formatBooth(booth.number)}`}
          onPress={() => showOnMap({ boothId: booth.id })}
          style={layoutStyles.shrink}
        />
        <OfferingStar offering={offering} item={item} booth={booth} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    padding: 0,
    marginHorizontal: SPACING.gutter,
    marginTop: SPACING.md,
  },
  details: {
    gap: 2,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gutter,
  },
  badges: { paddingTop: 6 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
});
