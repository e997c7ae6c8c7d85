import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  ChipRow,
  getToggleProps,
  Icon,
  Touchable,
} from '../../components';
import {
  FEATURE_STYLES,
  MAP_STRINGS,
  RADIUS,
  SPACING,
  type IconStyle,
} from '../../constants';
import {
  formatCount,
  formatDistance,
  sortByDistance,
  type FeatureKind,
  type MapHighlight,
} from '../../domain';
import {
  useAppTheme,
  useContentIndex,
  useVisitorPosition,
  useWalkPlan,
} from '../../hooks';

const CHIP_KINDS: FeatureKind[] = ['restroom', 'firstAid', 'stage', 'ride'];

interface MapChipsProps {
  highlight: MapHighlight | undefined;
  onChange: (highlight: MapHighlight | undefined) => void;
}

interface MapChipProps extends IconStyle, MapChipsProps {
  value: MapHighlight;
  title: string;
  detail: string;
}

function MapChip({
  icon,
  tint,
  value,
  title,
  detail,
  highlight,
  onChange,
}: MapChipProps): ReactElement {
  const theme = useAppTheme();
  const isSelected = value === highlight;
  const colors = {
    backgroundColor: isSelected ? theme.tints[tint].fill : theme.glassOpaque,
    borderColor: theme.glassBorder,
  };
  return (
    <Touchable
      testID={`map-chip-${value}`}
      {...getToggleProps(isSelected)}
      onPress={() => onChange(isSelected ? undefined : value)}
      style={[styles.chip, colors]}
    >
      <Icon
        icon={icon}
        color={isSelected ? theme.onFill : theme.tints[tint].text}
        size={18}
      />
      <View>
        <AppText tabular variant="label" color={isSelected ? 'onFill' : 'text'}>
          {title}
        </AppText>
        <AppText
          variant="tabLabel"
          numberOfLines={1}
          style={!isSelected && styles.shortDetail}
          color={isSelected ? 'onFill' : 'textSecondary'}
        >
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Each chip names the nearest feature of its kind. */
export function MapChips(props: MapChipsProps): ReactElement {
  const { highlight } = props;
  const { featuresByKind } = useContentIndex();
  const { origin } = useVisitorPosition();
  const { stops, totalMeters } = useWalkPlan();
  const hasOtherKind =
    highlight !== undefined &&
    highlight !== 'plan' &&
    !CHIP_KINDS.includes(highlight);

  return (
    <ChipRow contentContainerStyle={styles.row}>
      {(hasOtherKind ? [highlight, ...CHIP_KINDS] : CHIP_KINDS).map(kind => {
        const [nearest] = sortByDistance(
          featuresByKind.get(kind) ?? [],
          origin,
        );
        const name = MAP_STRINGS.kinds[kind];
        const title = nearest
          ? `${name} · ${formatDistance(nearest.meters)}`
          : name;
        return (
          <MapChip
            key={kind}
            {...props}
            {...FEATURE_STYLES[kind]}
            value={kind}
            title={title}
            detail={nearest?.point.label ?? MAP_STRINGS.noneListed}
          />
        );
      })}
      {stops.length > 0 && (
        <MapChip
          {...props}
          icon={faRoute}
          tint="blue"
          value="plan"
          title={MAP_STRINGS.myPlan}
          detail={`${formatCount(stops.length, 'stop')} · ${formatDistance(totalMeters)}`}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
  // Short enough for a third chip to show at the edge of a phone.
  shortDetail: { maxWidth: 116 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
