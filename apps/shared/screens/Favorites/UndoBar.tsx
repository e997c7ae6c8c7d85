import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  BottomOverlay,
  FloatingMessage,
  IconButton,
  Touchable,
} from '../../components';
import { COMMON_STRINGS, PLAN_STRINGS, SPACING } from '../../constants';

interface UndoBarProps {
  itemName: string;
  onUndo: () => void;
  onClose: () => void;
}

/** Has no timeout, so that there is time to reach it with a screen reader or a full hand. */
export function UndoBar({
  itemName,
  onUndo,
  onClose,
}: UndoBarProps): ReactElement {
  return (
    <BottomOverlay>
      <FloatingMessage
        icon={faTrashCan}
        tint="blue"
        message={PLAN_STRINGS.formatDeleted(itemName)}
      >
        <Touchable onPress={onUndo} style={styles.undo}>
          <AppText variant="rowTitle" color="onFill">
            {PLAN_STRINGS.undo}
          </AppText>
        </Touchable>
        <IconButton
          icon={faXmark}
          label={COMMON_STRINGS.close}
          color="onFill"
          size={16}
          onPress={onClose}
        />
      </FloatingMessage>
    </BottomOverlay>
  );
}

const styles = StyleSheet.create({
  undo: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
