import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  ActionButton,
  EmptyState,
  OfferingSummary,
  Screen,
  ScreenScrollView,
} from '../components';
import { FOOD_STRINGS, PLAN_STRINGS } from '../constants';
import type { OfferingDetails } from '../domain';
import { useGuideNavigation, useSetFavorite, useWalkPlan } from '../hooks';
import { DeletableRow } from './Favorites/DeletableRow';
import { PlanActions } from './Favorites/PlanActions';
import { PlanList } from './Favorites/PlanList';
import { PlanSummary } from './Favorites/PlanSummary';
import { SoldOutAlternative } from './Favorites/SoldOutAlternative';
import { UndoBar } from './Favorites/UndoBar';
import { UnlistedFavorites } from './Favorites/UnlistedFavorites';

export default function FavoritesScreen(): ReactElement {
  const plan = useWalkPlan();
  const setFavorite = useSetFavorite();
  const { openFood } = useGuideNavigation();
  const [lastDeleted, setLastDeleted] = useState<{
    offeringId: string;
    itemName: string;
  } | null>(null);
  const hasStops = plan.stops.length > 0;
  const hasUnlisted = plan.unlisted.length > 0;

  function deleteFavorite(offeringId: string, itemName: string): void {
    setFavorite(offeringId, false);
    setLastDeleted({ offeringId, itemName });
  }

  function restoreFavorite(offeringId: string): void {
    setFavorite(offeringId, true);
    setLastDeleted(null);
  }

  function renderEntry(entry: OfferingDetails): ReactElement {
    const { offering, item } = entry;
    return (
      <>
        <DeletableRow
          itemName={item.name}
          onDelete={() => deleteFavorite(offering.id, item.name)}
        >
          <OfferingSummary {...entry} />
        </DeletableRow>
        {offering.soldOut && <SoldOutAlternative offering={offering} />}
      </>
    );
  }

  return (
    <Screen title={FOOD_STRINGS.favorites} hasBackButton>
      {hasStops || hasUnlisted ? (
        // Here and not at the root, so that a browser loads the gesture libraries after the first screen.
        <GestureHandlerRootView>
          <PlanList
            plan={plan}
            renderEntry={renderEntry}
            header={
              hasStops && (
                <PlanSummary plan={plan}>
                  <PlanActions plan={plan} />
                </PlanSummary>
              )
            }
            footer={
              hasUnlisted && (
                <UnlistedFavorites
                  entries={plan.unlisted}
                  onDelete={deleteFavorite}
                />
              )
            }
          />
        </GestureHandlerRootView>
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={faStar}
            title={PLAN_STRINGS.empty}
            message={PLAN_STRINGS.emptyHint}
          >
            <ActionButton
              variant="filled"
              label={PLAN_STRINGS.findFood}
              onPress={openFood}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
      {lastDeleted && (
        <UndoBar
          itemName={lastDeleted.itemName}
          onUndo={() => restoreFavorite(lastDeleted.offeringId)}
          onClose={() => setLastDeleted(null)}
        />
      )}
    </Screen>
  );
}
