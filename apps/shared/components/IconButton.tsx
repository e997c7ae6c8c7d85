import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../hooks';
import { getTextColor, type TextColor } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconDefinition;
  /** Read by screen readers. */
  label: string;
  color?: TextColor;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = 'blue',
  size = 20,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const theme = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, style]}
    >
      <Icon icon={icon} color={getTextColor(theme, color)} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
