import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tint } from '../constants';
import { useAppTheme } from '../hooks';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { getToggleProps } from './toggleProps';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected: boolean;
  icon?: IconDefinition;
  iconTint?: Tint;
}

export function Chip({
  label,
  isSelected,
  icon,
  iconTint = 'blue',
  ...touchableProps
}: ChipProps): ReactElement {
  const theme = useAppTheme();
  const { fill } = theme.tints.blue;
  const pillColors = isSelected
    ? { backgroundColor: fill, borderColor: fill }
    : { backgroundColor: theme.surface, borderColor: theme.border };
  const iconColor = isSelected ? theme.onFill : theme.tints[iconTint].icon;
  return (
    <Touchable
      {...getToggleProps(isSelected)}
      {...touchableProps}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon icon={icon} color={iconColor} size={14} />}
        <AppText
          variant="label"
          color={isSelected ? 'onFill' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
