import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants';
import { useAppTheme } from '../hooks';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

interface EmptyStateProps {
  icon: IconDefinition;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const theme = useAppTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: theme.surface }]}>
        <Icon icon={icon} color={theme.textSecondary} size={28} />
      </View>
      <AppText variant="section" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconCircle: { padding: 22, borderRadius: RADIUS.pill },
  text: { textAlign: 'center' },
});
