import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../hooks';
import { AppText } from './AppText';
import { getToggleProps } from './toggleProps';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string | number> {
  /** The group's name, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const theme = useAppTheme();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...getToggleProps(isSelected)}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { borderBottomColor: theme.tints.blue.icon },
            ]}
          >
            <AppText
              variant="detailStrong"
              color={isSelected ? 'blue' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
});
