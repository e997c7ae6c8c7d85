import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING, type Tint } from '../constants';
import { useAppTheme } from '../hooks';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { LiveText } from './LiveText';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: IconDefinition;
  tint: Tint;
  message: string;
  detail?: string;
  action?: BannerAction;
}

/** An inline message with at most one action. */
export function Banner({
  icon,
  tint,
  message,
  detail,
  action,
}: BannerProps): ReactElement {
  const colors = useAppTheme().tints[tint];
  return (
    <View style={[styles.banner, { backgroundColor: colors.soft }]}>
      <View style={styles.content}>
        <Icon icon={icon} color={colors.text} size={14} />
        <View style={styles.text}>
          <LiveText variant="caption">{message}</LiveText>
          {detail !== undefined && <AppText variant="label">{detail}</AppText>}
        </View>
      </View>
      {action && (
        <ActionButton
          variant="plain"
          label={action.label}
          onPress={() => action.onPress()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.badge,
  },
  content: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
