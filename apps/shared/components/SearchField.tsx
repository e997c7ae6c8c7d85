import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { COMMON_STRINGS, RADIUS, SIZES, SPACING } from '../constants';
import { useAppTheme } from '../hooks';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { getInputFont } from './textStyles';

interface SearchFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const theme = useAppTheme();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={theme.textSecondary}
        {...inputProps}
        style={[
          getInputFont('body'),
          styles.input,
          { color: theme.text, backgroundColor: theme.surface },
        ]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={faMagnifyingGlass} color={theme.textSecondary} />
      </View>
      {inputProps.value !== '' && (
        <IconButton
          icon={faCircleXmark}
          label={COMMON_STRINGS.clearSearch}
          color="textSecondary"
          size={18}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: SIZES.touchTarget,
    paddingLeft: 38,
    paddingRight: SIZES.touchTarget,
    borderRadius: RADIUS.input,
  },
  searchIcon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
