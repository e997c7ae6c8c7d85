import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, Icon, IconButton } from '../../components';
import { PLAN_STRINGS, SIZES, SPACING } from '../../constants';
import { useAppTheme } from '../../hooks';

interface DeletableRowProps {
  itemName: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A row that a swipe to the left deletes, with a button for those who cannot swipe. */
export function DeletableRow({
  itemName,
  onDelete,
  children,
}: DeletableRowProps): ReactElement {
  const theme = useAppTheme();

  function renderAction(): ReactElement {
    return (
      <View
        aria-hidden
        style={[styles.action, { backgroundColor: theme.tints.red.fill }]}
      >
        <Icon icon={faTrashCan} color={theme.onFill} />
        <AppText variant="tabLabel" color="onFill">
          {PLAN_STRINGS.delete}
        </AppText>
      </View>
    );
  }

  return (
    <Swipeable
      renderRightActions={renderAction}
      overshootRight={false}
      onSwipeableWillOpen={onDelete}
    >
      <View
        testID="favorite-row"
        style={[styles.row, { backgroundColor: theme.background }]}
      >
        {children}
        <IconButton
          icon={faTrashCan}
          label={PLAN_STRINGS.formatDelete(itemName)}
          color="textSecondary"
          size={16}
          onPress={onDelete}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  action: {
    width: SIZES.swipeAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
