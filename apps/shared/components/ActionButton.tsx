import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Tint } from '../constants';
import { useAppTheme } from '../hooks';
import { AppText, getTextColor } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionButtonProps extends TouchableProps {
  label: string;
  icon?: IconDefinition;
  variant?: 'filled' | 'soft' | 'plain';
  tint?: Tint;
}

export function ActionButton({
  label,
  icon,
  variant = 'soft',
  tint = 'blue',
  style,
  ...touchableProps
}: ActionButtonProps): ReactElement {
  const theme = useAppTheme();
  const { fill, soft } = theme.tints[tint];
  const backgroundColor = { filled: fill, soft, plain: undefined }[variant];
  const color = variant === 'filled' ? 'onFill' : tint;
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, { backgroundColor }, style]}
    >
      {icon && <Icon icon={icon} color={getTextColor(theme, color)} />}
      <AppText
        variant={variant === 'plain' ? 'detailStrong' : 'rowTitle'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
