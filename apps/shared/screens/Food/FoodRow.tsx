import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  formatBoothLine,
  IconTile,
  layoutStyles,
  NameAndPrice,
  StarButton,
  Touchable,
} from '../../components';
import { FOOD_STRINGS, getCategoryStyle, SPACING } from '../../constants';
import {
  formatCount,
  type FoodResult,
  type LatLng,
  type MenuItem,
} from '../../domain';
import { useContentIndex, useHasFavorite, useSetFavorite } from '../../hooks';

interface FoodRowProps extends Omit<FoodResult, 'meters'> {
  origin: LatLng;
  onOpen: (itemId: string) => void;
}

interface ItemStarProps {
  item: MenuItem;
  onChooseBooth: (itemId: string) => void;
}

function ItemStar({ item, onChooseBooth }: ItemStarProps): ReactElement {
  const offerings = useContentIndex().offeringsByItemId.get(item.id);
  const onlyOffering = offerings?.length === 1 ? offerings[0] : undefined;
  const isStarred = useHasFavorite(offering => offering.itemId === item.id);
  const setFavorite = useSetFavorite();
  return (
    <StarButton
      testID="food-row-star"
      label={
        onlyOffering
          ? FOOD_STRINGS.formatStar(item.name)
          : FOOD_STRINGS.formatChooseBooth(item.name)
      }
      isStarred={isStarred}
      onPress={() =>
        onlyOffering
          ? setFavorite(onlyOffering.id, !isStarred)
          : onChooseBooth(item.id)
      }
    />
  );
}

function formatPriceRange(lowestPriceCents: number | null): string {
  return lowestPriceCents
    ? FOOD_STRINGS.formatFrom(lowestPriceCents)
    : FOOD_STRINGS.freeAndUp;
}

export const FoodRow = memo(function FoodRow({
  item,
  lowestPriceCents,
  hasPriceRange,
  boothCount,
  soldOutBoothCount,
  nearestBooth,
  origin,
  onOpen,
}: FoodRowProps): ReactElement {
  const categoryName =
    useContentIndex().categoriesById.get(item.categoryId)?.name ?? '';
  const soldOutLabel =
    soldOutBoothCount === boothCount
      ? FOOD_STRINGS.soldOut
      : FOOD_STRINGS.formatSoldOutCount(soldOutBoothCount);
  return (
    <View testID="food-row" style={styles.row}>
      <Touchable
        feedback="highlight"
        onPress={() => onOpen(item.id)}
        style={styles.body}
      >
        <IconTile {...getCategoryStyle(categoryName)} />
        <View style={layoutStyles.fill}>
          <NameAndPrice
            nameTestID="food-row-name"
            name={item.name}
            priceCents={lowestPriceCents}
            priceText={
              hasPriceRange ? formatPriceRange(lowestPriceCents) : undefined
            }
          />
          <AppText variant="caption" color="textSecondary">
            {`${categoryName} · ${formatCount(boothCount, 'booth')}`}
          </AppText>
          <AppText tabular variant="detail">
            {formatBoothLine(nearestBooth, origin)}
          </AppText>
          {soldOutBoothCount > 0 && <Badge label={soldOutLabel} tint="red" />}
        </View>
      </Touchable>
      <ItemStar item={item} onChooseBooth={onOpen} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACING.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.gutter,
    paddingVertical: 10,
  },
});
