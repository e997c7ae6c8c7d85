import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tint } from '../constants';
import { useAppTheme } from '../hooks';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

interface BadgeProps {
  label: string;
  tint: Tint;
  icon?: IconDefinition;
}

export function Badge({ label, tint, icon }: BadgeProps): ReactElement {
  const colors = useAppTheme().tints[tint];
  return (
    <View style={[styles.badge, { backgroundColor: colors.soft }]}>
      {icon && <Icon icon={icon} color={colors.text} size={12} />}
      <AppText variant="label" color={tint} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
