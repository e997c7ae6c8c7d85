import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type IconStyle } from '../constants';
import { useAppTheme } from '../hooks';
import { Icon } from './Icon';

export function IconTile({ icon, tint }: IconStyle): ReactElement {
  const colors = useAppTheme().tints[tint];
  return (
    <View style={[styles.tile, { backgroundColor: colors.soft }]}>
      <Icon icon={icon} color={colors.icon} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 10, borderRadius: RADIUS.badge },
});
