import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, layoutStyles } from '../../components';
import { COMMON_STRINGS, PLAN_STRINGS } from '../../constants';
import { listPlanOfferingIds, type WalkPlan } from '../../domain';
import { useGuideNavigation } from '../../hooks';
import { ShareSheet } from './ShareSheet';

interface PlanActionsProps {
  plan: WalkPlan;
}

export function PlanActions({ plan }: PlanActionsProps): ReactElement {
  const { showOnMap } = useGuideNavigation();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <View style={layoutStyles.wrap}>
      <ActionButton
        variant="filled"
        icon={faRoute}
        label={COMMON_STRINGS.showOnMap}
        onPress={() => showOnMap({ highlight: 'plan' })}
        style={layoutStyles.grow}
      />
      <ActionButton
        icon={faQrcode}
        label={PLAN_STRINGS.share}
        onPress={() => setIsSharing(true)}
        style={layoutStyles.grow}
      />
      {isSharing && (
        <ShareSheet
          offeringIds={listPlanOfferingIds(plan)}
          onClose={() => setIsSharing(false)}
        />
      )}
    </View>
  );
}
