import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../components';
import { COMMON_STRINGS } from '../constants';
import { listMapMarkers } from '../domain';
import {
  useAppTheme,
  useBottomInset,
  useContentIndex,
  useServices,
} from '../hooks';
import type { ScreenProps } from '../navigation';
import { MapChips } from './Map/MapChips';
import { MapHeader } from './Map/MapHeader';
import { MapView } from './Map/MapView';
import { MarkerSheet } from './Map/MarkerSheet';
import { PlacesSheet } from './Map/PlacesSheet';
import { useMapSelection } from './Map/useMapSelection';
import { useMeasuredBox } from './Map/useMeasuredBox';

export default function MapScreen({
  route,
  navigation,
}: ScreenProps<'Map'>): ReactElement {
  const theme = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const index = useContentIndex();
  const { location } = useServices();
  const [size, measureScreen] = useMeasuredBox();
  const [view, measureView] = useMeasuredBox();
  const markers = useMemo(() => listMapMarkers(index), [index]);
  const { selection, focusOn, selectMarker } = useMapSelection(
    markers,
    route.params,
  );
  const [openSheet, setOpenSheet] = useState<
    'marker' | 'places' | 'search' | null
  >(null);
  const selectedMarker = markers.find(
    marker => marker.id === selection.markerId,
  );

  useEffect(() => {
    navigation.setOptions({ title: COMMON_STRINGS.tabs.map });
    void location.promptOnFirstUse();
  }, [navigation, location]);

  function handleMarkerTap(markerId: string | undefined): void {
    selectMarker(markerId);
    setOpenSheet(markerId === undefined ? null : 'marker');
  }

  function showPlace(markerId: string): void {
    focusOn({ featureId: markerId });
    setOpenSheet(null);
  }

  return (
    <View
      testID="map-screen"
      role="main"
      onLayout={measureScreen}
      style={[layoutStyles.fill, { backgroundColor: theme.plan.ground }]}
    >
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        {size && view && (
          <MapView
            size={size}
            view={view}
            selection={selection}
            onTapMarker={handleMarkerTap}
          />
        )}
      </GestureHandlerRootView>
      <View
        style={[
          styles.overlay,
          {
            paddingTop: top,
            paddingLeft: left,
            paddingRight: right,
            paddingBottom: bottom,
          },
        ]}
      >
        <MapHeader
          onSearch={() => setOpenSheet('search')}
          onOpenList={() => setOpenSheet('places')}
        />
        <View testID="map-view" onLayout={measureView} style={styles.overlay} />
        <MapChips
          highlight={selection.highlight}
          onChange={highlight => focusOn({ highlight })}
        />
      </View>
      {openSheet === 'marker' && selectedMarker && (
        <MarkerSheet
          marker={selectedMarker}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {(openSheet === 'places' || openSheet === 'search') && (
        <PlacesSheet
          markers={markers}
          focusesSearch={openSheet === 'search'}
          onShowOnMap={showPlace}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
});
