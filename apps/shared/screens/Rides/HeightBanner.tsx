import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faRulerVertical } from '@fortawesome/free-solid-svg-icons/faRulerVertical';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, layoutStyles, Touchable } from '../../components';
import { RADIUS, RIDES_STRINGS, SPACING } from '../../constants';
import { useAppTheme, useRider } from '../../hooks';
import { HeightSheet } from './HeightSheet';

export function HeightBanner(): ReactElement {
  const { blue } = useAppTheme().tints;
  const rider = useRider();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Touchable
        testID="height-banner"
        onPress={() => setIsEditing(true)}
        style={[
          layoutStyles.listRow,
          styles.banner,
          { backgroundColor: blue.soft },
        ]}
      >
        <Icon icon={faRulerVertical} color={blue.text} size={20} />
        <AppText
          tabular
          variant="rowTitle"
          color="blue"
          style={layoutStyles.fill}
        >
          {rider
            ? RIDES_STRINGS.formatBanner(`${rider.enteredValue} ${rider.unit}`)
            : RIDES_STRINGS.addHeight}
        </AppText>
        <Icon icon={faChevronRight} color={blue.text} size={14} />
      </Touchable>
      {isEditing && <HeightSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, borderRadius: RADIUS.button },
});
