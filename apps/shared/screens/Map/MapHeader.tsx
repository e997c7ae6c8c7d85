import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  IconButton,
  layoutStyles,
  Touchable,
} from '../../components';
import { MAP_STRINGS, SIZES, SPACING } from '../../constants';
import { useAppTheme } from '../../hooks';
import { LocationBanner } from './LocationBanner';

interface MapHeaderProps {
  onSearch: () => void;
  onOpenList: () => void;
}

export function MapHeader({
  onSearch,
  onOpenList,
}: MapHeaderProps): ReactElement {
  const theme = useAppTheme();
  return (
    <View style={styles.header}>
      <Card style={styles.card}>
        <View style={styles.bar}>
          <Touchable
            onPress={onSearch}
            style={[layoutStyles.row, layoutStyles.fill]}
          >
            <Icon icon={faMagnifyingGlass} color={theme.textSecondary} />
            <AppText
              color="textSecondary"
              numberOfLines={1}
              style={layoutStyles.fill}
            >
              {MAP_STRINGS.find}
            </AppText>
          </Touchable>
          <IconButton
            testID="open-places"
            icon={faListUl}
            label={MAP_STRINGS.listTitle}
            size={18}
            onPress={onOpenList}
          />
        </View>
        <LocationBanner />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.columnMaxWidth,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  bar: { flexDirection: 'row', paddingLeft: SPACING.gutter },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
});
