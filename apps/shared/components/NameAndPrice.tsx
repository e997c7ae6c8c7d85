import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants';
import { formatPrice } from '../domain';
import { AppText } from './AppText';

interface NameAndPriceProps {
  name: string;
  priceCents: number | null;
  /** Replaces the plain price, as in "from $4". */
  priceText?: string;
  nameTestID?: string;
}

/** A row's first line. With large text the price moves under the name. */
export function NameAndPrice({
  name,
  priceCents,
  priceText = formatPrice(priceCents),
  nameTestID,
}: NameAndPriceProps): ReactElement {
  const isPriced = priceCents !== null;
  return (
    <View style={styles.line}>
      <AppText testID={nameTestID} variant="rowTitle" style={styles.name}>
        {name}
      </AppText>
      <AppText
        tabular
        variant={isPriced ? 'rowTitle' : 'caption'}
        color={isPriced ? 'text' : 'textSecondary'}
      >
        {priceText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexBasis: 150 },
});
