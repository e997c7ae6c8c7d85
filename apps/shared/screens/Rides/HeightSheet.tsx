import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  ActionButton,
  AppText,
  getInputFont,
  layoutStyles,
  LiveText,
  MAX_FONT_SCALES,
  Segments,
  Sheet,
} from '../../components';
import { RADIUS, RIDES_STRINGS, SPACING } from '../../constants';
import {
  convertFromInches,
  parseRiderHeight,
  type HeightUnit,
  type RiderHeight,
} from '../../domain';
import { useAppTheme, useHeightUnit, useRider, useServices } from '../../hooks';

const STRINGS = RIDES_STRINGS.sheet;
const UNIT_OPTIONS = (['in', 'cm'] as const).map(value => ({
  value,
  label: STRINGS.units[value],
}));

interface HeightSheetProps {
  onClose: () => void;
}

function formatRiderValue(rider: RiderHeight, unit: HeightUnit): string {
  return String(
    unit === rider.unit
      ? rider.enteredValue
      : convertFromInches(rider.heightIn, unit),
  );
}

export function HeightSheet({ onClose }: HeightSheetProps): ReactElement {
  const theme = useAppTheme();
  const rider = useRider();
  const { saveHeight, clearHeight } = useServices().rider;
  const inputRef = useRef<TextInput>(null);
  const [unit, setUnit] = useState(useHeightUnit());
  const [text, setText] = useState(rider ? String(rider.enteredValue) : '');
  const [error, setError] = useState<'rangeError' | 'saveError' | null>(null);

  /** The saved height is converted. Newly typed digits stay, since the unit is what was wrong. */
  function changeUnit(newUnit: HeightUnit): void {
    if (rider && text === formatRiderValue(rider, unit)) {
      setText(formatRiderValue(rider, newUnit));
    }
    setUnit(newUnit);
    setError(null);
  }

  function closeWhenStored(storing: Promise<void>): void {
    storing.then(onClose, () => setError('saveError'));
  }

  function submitHeight(): void {
    const height = parseRiderHeight(text, unit);
    if (height) {
      closeWhenStored(saveHeight(height));
    } else {
      setError('rangeError');
    }
  }

  const footer = (
    <View style={layoutStyles.wrap}>
      {rider && (
        <ActionButton
          tint="red"
          label={STRINGS.clear}
          onPress={() => closeWhenStored(clearHeight())}
        />
      )}
      <ActionButton
        testID="height-save"
        variant="filled"
        label={STRINGS.save}
        onPress={submitHeight}
        style={layoutStyles.grow}
      />
    </View>
  );

  return (
    <Sheet
      title={STRINGS.title}
      footer={footer}
      onClose={onClose}
      inputRef={inputRef}
    >
      <Segments
        label={STRINGS.unitLabel}
        options={UNIT_OPTIONS}
        value={unit}
        onChange={changeUnit}
      />
      <View style={styles.field}>
        <AppText variant="detailStrong">{STRINGS.inputLabels[unit]}</AppText>
        <TextInput
          ref={inputRef}
          testID="height-input"
          aria-label={STRINGS.inputLabels[unit]}
          aria-invalid={error === 'rangeError'}
          inputMode="decimal"
          enterKeyHint="done"
          autoComplete="off"
          selectTextOnFocus
          maxLength={20}
          maxFontSizeMultiplier={MAX_FONT_SCALES.pageTitle}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitHeight}
          style={[
            getInputFont('pageTitle'),
            styles.input,
            { color: theme.text, backgroundColor: theme.surface },
          ]}
        />
        {error ? (
          <LiveText role="alert" variant="detailStrong" color="red">
            {STRINGS[error]}
          </LiveText>
        ) : (
          <AppText variant="caption" color="textSecondary">
            {STRINGS.hint}
          </AppText>
        )}
        {error === 'rangeError' && unit === 'cm' && (
          <AppText variant="detail" color="red">
            {STRINGS.rangeInCentimeters}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { padding: SPACING.md, borderRadius: RADIUS.input },
});
