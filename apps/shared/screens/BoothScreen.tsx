import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  Badge,
  EmptyState,
  formatBoothLine,
  layoutStyles,
  OfferingStar,
  OfferingSummary,
  OriginNote,
  Screen,
  ScreenList,
  Separator,
  Touchable,
  UnlistedScreen,
} from '../components';
import { COMMON_STRINGS, FOOD_STRINGS, SPACING } from '../constants';
import { getBoothMenu, type OfferingDetails } from '../domain';
import {
  useContentIndex,
  useGuideNavigation,
  useVisitorPosition,
} from '../hooks';
import type { ScreenProps } from '../navigation';

function MenuRow(details: OfferingDetails): ReactElement {
  const { openItem } = useGuideNavigation();
  return (
    <View testID="menu-row" style={styles.row}>
      <Touchable
        feedback="highlight"
        onPress={() => openItem(details.item.id)}
        style={[layoutStyles.listRow, styles.rowBody]}
      >
        <OfferingSummary {...details} />
      </Touchable>
      <OfferingStar {...details} />
    </View>
  );
}

export default function BoothScreen({
  route,
}: ScreenProps<'Booth'>): ReactElement {
  const { boothId } = route.params;
  const index = useContentIndex();
  const { origin } = useVisitorPosition();
  const { showOnMap } = useGuideNavigation();
  const menu = useMemo(() => getBoothMenu(index, boothId), [index, boothId]);
  const booth = index.boothsById.get(boothId);
  if (!booth) {
    return <UnlistedScreen message={FOOD_STRINGS.boothRemoved} />;
  }

  const header = (
    <View style={styles.header}>
      <View>
        <AppText tabular variant="rowTitle">
          {formatBoothLine(booth, origin)}
        </AppText>
        <OriginNote />
      </View>
      {booth.cashOnly && <Badge label={FOOD_STRINGS.cashOnly} tint="orange" />}
      <ActionButton
        icon={faLocationDot}
        label={COMMON_STRINGS.showOnMap}
        onPress={() => showOnMap({ boothId })}
      />
    </View>
  );

  return (
    <Screen title={booth.orgName} hasBackButton>
      <ScreenList
        data={menu}
        keyExtractor={({ offering }) => offering.id}
        renderItem={({ item: row }) => <MenuRow {...row} />}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={faStore}
            title={FOOD_STRINGS.noFood}
            message={FOOD_STRINGS.noFoodHint}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  row: { flexDirection: 'row', paddingRight: SPACING.xs },
  rowBody: { flex: 1, minHeight: 56, paddingRight: 0 },
});
