import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import {
  ActionButton,
  Chip,
  ChipRow,
  EmptyState,
  layoutStyles,
  LiveText,
  OriginNote,
  SearchField,
  Sheet,
} from '../../components';
import { MAP_STRINGS, SPACING } from '../../constants';
import {
  findMarkers,
  formatCount,
  sortByDistance,
  type FeatureKind,
  type MapMarker,
} from '../../domain';
import { useSortOrigin } from '../../hooks';
import { PlaceRow } from './PlaceRow';

const PAGE_SIZE = 12;
const KINDS = Object.keys(MAP_STRINGS.kinds) as FeatureKind[];

interface PlacesSheetProps {
  markers: MapMarker[];
  focusesSearch: boolean;
  onShowOnMap: (markerId: string) => void;
  onClose: () => void;
}

/** The map as a searchable list, nearest first. */
export function PlacesSheet({
  markers,
  focusesSearch,
  onShowOnMap,
  onClose,
}: PlacesSheetProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<FeatureKind | null>(null);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const { sortOrigin } = useSortOrigin(query);
  const rows = useMemo(
    () =>
      sortByDistance(
        findMarkers(markers, query).filter(
          marker => kind === null || marker.kind === kind,
        ),
        sortOrigin,
      ),
    [markers, query, kind, sortOrigin],
  );

  return (
    <Sheet
      title={MAP_STRINGS.listTitle}
      isFullHeight
      inputRef={focusesSearch ? inputRef : undefined}
      onClose={onClose}
    >
      <View>
        <SearchField
          ref={inputRef}
          testID="place-search"
          label={MAP_STRINGS.find}
          placeholder={MAP_STRINGS.searchPlaceholder}
          value={query}
          onChangeText={setQuery}
        />
        <ChipRow style={styles.chips}>
          {KINDS.filter(option =>
            markers.some(marker => marker.kind === option),
          ).map(option => (
            <Chip
              key={option}
              label={MAP_STRINGS.kinds[option]}
              isSelected={option === kind}
              onPress={() => setKind(option === kind ? null : option)}
            />
          ))}
        </ChipRow>
        <View style={layoutStyles.spread}>
          <LiveText variant="label" color="textSecondary">
            {formatCount(rows.length, 'place')}
          </LiveText>
          <OriginNote />
        </View>
      </View>
      {rows.slice(0, rowLimit).map(({ point: marker }) => (
        <PlaceRow
          key={marker.id}
          marker={marker}
          origin={sortOrigin}
          onShowOnMap={onShowOnMap}
          onCloseSheet={onClose}
        />
      ))}
      {rows.length > rowLimit && (
        <ActionButton
          label={MAP_STRINGS.showMore}
          onPress={() => setRowLimit(rowLimit * 3)}
        />
      )}
      {rows.length === 0 && (
        <EmptyState
          icon={faMagnifyingGlass}
          title={MAP_STRINGS.noMatch}
          message={MAP_STRINGS.noMatchHint}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -SPACING.gutter, marginVertical: SPACING.xs },
});
