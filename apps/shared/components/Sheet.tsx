import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON_STRINGS, RADIUS, SIZES, SPACING } from '../constants';
import { useAppTheme, useReducedMotion, useServices } from '../hooks';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { useCloseRequest } from './useCloseRequest';

const ENTRY_OFFSET = 120;
const ENTRY_DURATION_MS = 200;
const DISMISS_DRAG_DISTANCE = 64;
/** Android does not raise the keyboard for a field that is focused as its modal appears. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 100 : 0;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** The field that takes the focus when the sheet opens. */
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** For content whose length changes, so that its controls stay in place. */
  isFullHeight?: boolean;
  testID?: string;
}

function slideToRest(offset: Animated.Value, durationMs: number): void {
  Animated.timing(offset, {
    toValue: 0,
    duration: durationMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/**
 * A modal sheet, open for as long as it is mounted. Unmount it before navigating:
 * the blur crashes on Android during a screen transition.
 */
export function Sheet({
  title,
  onClose,
  inputRef,
  children,
  footer,
  isFullHeight = false,
  testID,
}: SheetProps): ReactElement {
  const theme = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { BlurView } = useServices().ports;
  const durationMs = useReducedMotion() ? 0 : ENTRY_DURATION_MS;
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));

  useCloseRequest(onClose);
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );
  useEffect(() => slideToRest(offset, durationMs), [offset, durationMs]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) =>
          offset.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_event, { dy }) =>
          dy > DISMISS_DRAG_DISTANCE
            ? onClose()
            : slideToRest(offset, durationMs),
      }),
    [offset, durationMs, onClose],
  );

  const bodyStyle = {
    flexGrow: isFullHeight ? 1 : 0,
    backgroundColor: theme.glassOpaque,
    borderColor: theme.glassBorder,
    marginTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom,
    transform: [{ translateY: offset }],
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() =>
        setTimeout(() => inputRef?.current?.focus(), FOCUS_DELAY_MS)
      }
      onRequestClose={onClose}
    >
      <BlurView colorScheme={theme.colorScheme} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          testID="sheet-backdrop"
          onStartShouldSetResponder={() => true}
          onResponderRelease={event => {
            // Without this, a browser sends the tap's click to whatever is under the sheet.
            event.preventDefault();
            onClose();
          }}
          style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }]}
        />
        <Animated.View
          testID={testID}
          onAccessibilityEscape={onClose}
          style={[styles.body, bodyStyle]}
        >
          <View {...dragResponder.panHandlers} style={styles.dragArea}>
            <View style={[styles.handle, { backgroundColor: theme.border }]} />
            <View style={styles.header}>
              <Heading style={styles.title}>{title}</Heading>
              <IconButton
                icon={faXmark}
                label={COMMON_STRINGS.close}
                color="textSecondary"
                onPress={onClose}
              />
            </View>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer !== undefined && <View style={styles.content}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  body: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.columnMaxWidth,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  dragArea: { paddingTop: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADIUS.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
});
