import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tint } from '../constants';
import { useAppTheme } from '../hooks';
import { Icon, type IconDefinition } from './Icon';
import { LiveText } from './LiveText';

interface FloatingMessageProps {
  icon: IconDefinition;
  tint: Tint;
  message: string;
  /** The message's button. */
  children: ReactNode;
  testID?: string;
}

/** A message that floats above the tab bar, within a thumb's reach. */
export function FloatingMessage({
  icon,
  tint,
  message,
  children,
  testID,
}: FloatingMessageProps): ReactElement {
  const theme = useAppTheme();
  return (
    <View
      testID={testID}
      style={[
        styles.message,
        { backgroundColor: theme.tints[tint].fill, boxShadow: theme.shadow },
      ]}
    >
      <Icon icon={icon} color={theme.onFill} />
      <LiveText
        role="alert"
        variant="detailStrong"
        color="onFill"
        numberOfLines={7}
        style={styles.text}
      >
        {message}
      </LiveText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, marginLeft: SPACING.md, marginVertical: SPACING.md },
});
