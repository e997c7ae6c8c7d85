import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, TINTS, type IconStyle } from '../constants';
import { createRecord } from '../domain';
import { createThemedStyles, useAppTheme } from '../hooks';
import { Icon } from './Icon';

export const IconTile = memo(function IconTile({
  icon,
  tint,
}: IconStyle): ReactElement {
  const theme = useAppTheme();
  const styles = useStyles();
  return (
    <View style={styles[tint]}>
      <Icon icon={icon} color={theme.tints[tint].icon} size={18} />
    </View>
  );
});

const useStyles = createThemedStyles(theme =>
  createRecord(TINTS, tint => ({
    padding: 10,
    borderRadius: RADIUS.badge,
    backgroundColor: theme.tints[tint].soft,
  })),
);
