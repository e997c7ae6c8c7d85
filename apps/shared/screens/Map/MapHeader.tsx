import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, layoutStyles, Touchable } from '../../components';
import { MAP_STRINGS, SIZES, SPACING } from '../../constants';
import { useAppTheme } from '../../hooks';
import { LocationBanner } from './LocationBanner';

interface MapHeaderProps {
  onOpenList: () => void;
}

export function MapHeader({ onOpenList }: MapHeaderProps): ReactElement {
  const theme = useAppTheme();
  return (
    <View style={styles.header}>
      <Card style={styles.card}>
        <Touchable
          testID="open-places"
          aria-label={`${MAP_STRINGS.find}. ${MAP_STRINGS.listTitle}`}
          onPress={onOpenList}
          style={[layoutStyles.row, layoutStyles.gutters]}
        >
          <Icon icon={faMagnifyingGlass} color={theme.textSecondary} />
          <AppText
            color="textSecondary"
            numberOfLines={1}
            style={layoutStyles.fill}
          >
            {MAP_STRINGS.find}
          </AppText>
          <Icon icon={faListUl} color={theme.tints.blue.text} size={18} />
        </Touchable>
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
  card: { gap: 0, padding: 0, overflow: 'hidden' },
});
