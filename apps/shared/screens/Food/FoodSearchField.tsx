import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { layoutStyles, SearchField } from '../../components';
import { FOOD_STRINGS } from '../../constants';
import { MAX_QUERY_LENGTH } from '../../domain';

const DEBOUNCE_MS = 150;

interface FoodSearchFieldProps {
  query: string;
  /** Called after a pause in typing. */
  onChangeQuery: (query: string) => void;
}

/** Holds the text while it is typed, so that a keystroke does not render the list. */
export function FoodSearchField({
  query,
  onChangeQuery,
}: FoodSearchFieldProps): ReactElement {
  const [pendingText, setPendingText] = useState<string | null>(null);
  const submitText = useEffectEvent((text: string) => {
    onChangeQuery(text);
    setPendingText(current => (current === text ? null : current));
  });

  useEffect(() => {
    if (pendingText === null) {
      return undefined;
    }
    const timer = setTimeout(() => submitText(pendingText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [pendingText]);

  return (
    <View style={layoutStyles.gutters}>
      <SearchField
        testID="food-search"
        label={FOOD_STRINGS.searchLabel}
        placeholder={FOOD_STRINGS.searchPlaceholder}
        maxLength={MAX_QUERY_LENGTH}
        value={pendingText ?? query}
        onChangeText={setPendingText}
      />
    </View>
  );
}
