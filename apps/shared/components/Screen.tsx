import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON_STRINGS, SIZES, SPACING } from '../constants';
import { Heading } from './Heading';
import { IconButton } from './IconButton';

const LONG_TITLE_LENGTH = 20;

interface ScreenProps {
  title: string;
  hasBackButton?: boolean;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A centered column under a title, clear of the status bar. */
export function Screen({
  title,
  hasBackButton = false,
  actions,
  children,
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View
      role="main"
      style={[
        styles.column,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.header}>
        {hasBackButton && (
          <IconButton
            testID="go-back"
            icon={faChevronLeft}
            label={COMMON_STRINGS.back}
            onPress={() => navigation.goBack()}
            style={styles.backButton}
          />
        )}
        <Heading
          level={1}
          variant={
            title.length > LONG_TITLE_LENGTH ? 'longPageTitle' : 'pageTitle'
          }
          numberOfLines={4}
          style={styles.title}
        >
          {title}
        </Heading>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.columnMaxWidth,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget + 2 * SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  backButton: { marginLeft: -SPACING.gutter },
  title: { flex: 1, letterSpacing: -0.5 },
});
