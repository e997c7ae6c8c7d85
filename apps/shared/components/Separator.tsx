import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants';
import { createThemedStyles } from '../hooks';

/** A list passes its separator the neighboring rows, which must not render it again. */
const ignoreProps = (): boolean => true;

export const Separator = memo(function Separator(): ReactElement {
  return <View style={useStyles().line} />;
}, ignoreProps);

const useStyles = createThemedStyles(theme => ({
  line: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: SPACING.gutter,
    backgroundColor: theme.border,
  },
}));
