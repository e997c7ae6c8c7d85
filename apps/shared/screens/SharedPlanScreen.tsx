import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  Banner,
  EmptyState,
  layoutStyles,
  OfferingSummary,
  Screen,
  ScreenScrollView,
} from '../components';
import { PLAN_STRINGS } from '../constants';
import {
  buildWalkPlan,
  decodePlan,
  listPlanOfferingIds,
  type WalkPlan,
} from '../domain';
import {
  useContentIndex,
  useGuideNavigation,
  useServices,
  useWalkPlan,
} from '../hooks';
import type { ScreenProps } from '../navigation';
import { PlanList } from './Favorites/PlanList';
import { PlanSummary } from './Favorites/PlanSummary';
import { usePageFragment } from './SharedPlan/usePageFragment';

const STRINGS = PLAN_STRINGS.received;

/** Ids that this copy has never heard of are kept: the sender may have a newer copy. */
function listAddableIds(plan: WalkPlan): string[] {
  const unknownIds = plan.unlisted
    .filter(entry => !entry.retired)
    .map(entry => entry.offeringId);
  return [...listPlanOfferingIds(plan), ...unknownIds];
}

export default function SharedPlanScreen({
  route,
  navigation,
}: ScreenProps<'SharedPlan'>): ReactElement {
  const index = useContentIndex();
  const { favorites, ports } = useServices();
  const { openFood } = useGuideNavigation();
  const ownIds = listAddableIds(useWalkPlan());
  const pageFragment = usePageFragment();
  const code = route.params?.code ?? pageFragment;
  const plan = useMemo(() => {
    const offeringIds = decodePlan(code);
    return offeringIds && buildWalkPlan(index, offeringIds);
  }, [index, code]);

  if (!plan) {
    return (
      <Screen title={STRINGS.title} hasBackButton>
        <ScreenScrollView>
          <EmptyState
            icon={faLinkSlash}
            title={STRINGS.broken}
            message={STRINGS.brokenHint}
          >
            <ActionButton label={PLAN_STRINGS.findFood} onPress={openFood} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  const newIds = listAddableIds(plan).filter(id => !ownIds.includes(id));
  const hasNewIds = newIds.length > 0;

  function addToOwnPlan(): void {
    ports.haptics.playTap();
    void favorites.addFavorites(newIds);
    navigation.replace('Favorites');
  }

  const header = (
    <PlanSummary plan={plan}>
      {plan.unlisted.length > 0 && (
        <Banner
          icon={faCircleInfo}
          tint="orange"
          message={STRINGS.formatUnlisted(plan.unlisted.length)}
        />
      )}
      <AppText variant="detail" color="textSecondary">
        {hasNewIds ? STRINGS.keepsStars : STRINGS.nothingNew}
      </AppText>
      <ActionButton
        variant="filled"
        icon={faStar}
        label={hasNewIds ? STRINGS.formatAdd(newIds.length) : STRINGS.openPlan}
        onPress={addToOwnPlan}
      />
    </PlanSummary>
  );

  return (
    <Screen title={STRINGS.title} hasBackButton>
      <PlanList
        plan={plan}
        header={header}
        renderEntry={entry => (
          <View style={[layoutStyles.listRow, styles.entry]}>
            <OfferingSummary {...entry} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: 0 },
});
