import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { Screen, ScreenScrollView } from '../components';
import { COMMON_STRINGS } from '../constants';
import { useContentIndex, useServices } from '../hooks';
import { AboutCard } from './More/AboutCard';
import { DataStatusCard } from './More/DataStatusCard';
import { HalfPotCard } from './More/HalfPotCard';
import { NoticesCard } from './More/NoticesCard';

type CheckTrigger = 'pull' | 'button';

export default function MoreScreen(): ReactElement {
  const { halfPot } = useContentIndex().bundle;
  const { content } = useServices();
  const [activeTrigger, setActiveTrigger] = useState<CheckTrigger | null>(null);

  async function checkForUpdate(trigger: CheckTrigger): Promise<void> {
    setActiveTrigger(trigger);
    await content.checkForUpdate();
    setActiveTrigger(null);
  }

  return (
    <Screen title={COMMON_STRINGS.tabs.more}>
      <ScreenScrollView
        testID="more-list"
        refreshControl={
          <RefreshControl
            refreshing={activeTrigger === 'pull'}
            onRefresh={() => checkForUpdate('pull')}
          />
        }
      >
        {halfPot && <HalfPotCard halfPot={halfPot} />}
        <NoticesCard />
        <DataStatusCard
          isChecking={activeTrigger !== null}
          onCheck={() => checkForUpdate('button')}
        />
        <AboutCard />
      </ScreenScrollView>
    </Screen>
  );
}
