import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconButton } from '../../components';
import { MAP_STRINGS, RADIUS, SIZES } from '../../constants';

const COLUMN_HEIGHT = 4 * SIZES.touchTarget;

interface MapButtonsProps {
  /** With too little room for a column, the buttons form a row. */
  availableHeight: number;
  onZoomIn: () => void;
  onZoomOut: () => void;
  onShowAll: () => void;
  onLocate: () => void;
}

export function MapButtons({
  availableHeight,
  onZoomIn,
  onZoomOut,
  onShowAll,
  onLocate,
}: MapButtonsProps): ReactElement {
  return (
    <Card
      style={[styles.buttons, availableHeight < COLUMN_HEIGHT && styles.row]}
    >
      <IconButton
        icon={faPlus}
        label={MAP_STRINGS.zoomIn}
        color="text"
        size={16}
        onPress={onZoomIn}
      />
      <IconButton
        icon={faMinus}
        label={MAP_STRINGS.zoomOut}
        color="text"
        size={16}
        onPress={onZoomOut}
      />
      <IconButton
        icon={faExpand}
        label={MAP_STRINGS.wholeStreet}
        color="text"
        size={16}
        onPress={onShowAll}
      />
      <IconButton
        icon={faLocationArrow}
        label={MAP_STRINGS.myPosition}
        size={18}
        onPress={onLocate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {
    alignSelf: 'flex-end',
    gap: 0,
    padding: 0,
    borderRadius: RADIUS.pill,
  },
  row: { flexDirection: 'row' },
});
