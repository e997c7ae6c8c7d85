import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOOD_STRINGS } from '../constants';
import type { OfferingDetails } from '../domain';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { NameAndPrice } from './NameAndPrice';

/** An offering as a line of a menu: name, price, note and whether it is sold out. */
export function OfferingSummary({
  offering,
  item,
}: OfferingDetails): ReactElement {
  return (
    <View style={styles.summary}>
      <NameAndPrice name={item.name} priceCents={offering.priceCents} />
      {!!offering.note && (
        <AppText variant="caption" color="textSecondary">
          {offering.note}
        </AppText>
      )}
      {offering.soldOut && <Badge label={FOOD_STRINGS.soldOut} tint="red" />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2, paddingVertical: 2 },
});
