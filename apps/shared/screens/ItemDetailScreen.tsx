import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  IconTile,
  layoutStyles,
  OriginNote,
  Screen,
  ScreenList,
  UnlistedScreen,
} from '../components';
import { FOOD_STRINGS, getCategoryStyle } from '../constants';
import { compareOfferings, formatCount } from '../domain';
import { useContentIndex, useSortOrigin } from '../hooks';
import type { ScreenProps } from '../navigation';
import { OfferingCard } from './ItemDetail/OfferingCard';

export default function ItemDetailScreen({
  route,
}: ScreenProps<'ItemDetail'>): ReactElement {
  const { itemId } = route.params;
  const index = useContentIndex();
  const { sortOrigin } = useSortOrigin(useIsFocused());
  const offerings = useMemo(
    () => compareOfferings(index, itemId, sortOrigin),
    [index, itemId, sortOrigin],
  );
  const item = offerings[0]?.item;
  if (!item) {
    return <UnlistedScreen message={FOOD_STRINGS.itemRemoved} />;
  }

  const categoryName = index.categoriesById.get(item.categoryId)?.name ?? '';
  const boothCount = new Set(offerings.map(({ booth }) => booth)).size;
  const header = (
    <>
      <View style={layoutStyles.listRow}>
        <IconTile {...getCategoryStyle(categoryName)} />
        <View style={layoutStyles.fill}>
          <AppText variant="detailStrong">{`${categoryName} · ${formatCount(boothCount, 'booth')}`}</AppText>
          {item.tags.length > 0 && (
            <AppText variant="detail" color="textSecondary">
              {item.tags.join(', ')}
            </AppText>
          )}
        </View>
      </View>
      <View style={layoutStyles.gutters}>
        {offerings.length > 1 && (
          <AppText variant="detail">{FOOD_STRINGS.chooseBooth}</AppText>
        )}
        <OriginNote />
      </View>
    </>
  );

  return (
    <Screen title={item.name} hasBackButton>
      <ScreenList
        data={offerings}
        keyExtractor={({ offering }) => offering.id}
        renderItem={({ item: row }) => <OfferingCard {...row} />}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}
