import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  ActionButton,
  BottomOverlay,
  Screen,
  ScreenList,
  Separator,
} from '../components';
import { COMMON_STRINGS, FOOD_STRINGS } from '../constants';
import type { FoodResult } from '../domain';
import {
  useContentIndex,
  useGuideNavigation,
  useVisitorPosition,
} from '../hooks';
import { FavoritesButton } from './Food/FavoritesButton';
import { FoodControls } from './Food/FoodControls';
import { FoodRow } from './Food/FoodRow';
import { FoodSearchField } from './Food/FoodSearchField';
import { NoFoodResults } from './Food/NoFoodResults';
import { useFoodSearch } from './Food/useFoodSearch';

export default function FoodScreen(): ReactElement {
  const { festival } = useContentIndex().bundle;
  const { origin } = useVisitorPosition();
  const { openItem } = useGuideNavigation();
  const search = useFoodSearch();
  const listRef = useRef<FlashListRef<FoodResult>>(null);

  useScrollToTop(listRef);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.criteria]);

  const renderRow = useCallback(
    ({ item: { meters, ...row } }: { item: FoodResult }) => (
      <FoodRow {...row} origin={origin} onOpen={openItem} />
    ),
    [origin, openItem],
  );

  return (
    <Screen
      title={festival?.name || COMMON_STRINGS.appName}
      actions={<FavoritesButton />}
    >
      <FoodSearchField
        query={search.criteria.text}
        onChangeQuery={text => search.changeCriteria({ text })}
      />
      <ScreenList
        ref={listRef}
        testID="food-list"
        data={search.results.rows}
        keyExtractor={row => row.item.id}
        renderItem={renderRow}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={<FoodControls {...search} />}
        ListEmptyComponent={<NoFoodResults {...search} />}
        onScrollBeginDrag={Keyboard.dismiss}
      />
      {search.sortAgain && (
        <BottomOverlay>
          <ActionButton
            variant="filled"
            icon={faRotateRight}
            label={FOOD_STRINGS.sortAgain}
            onPress={search.sortAgain}
          />
        </BottomOverlay>
      )}
    </Screen>
  );
}
