import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { COMMON_STRINGS } from '../constants';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface UnlistedScreenProps {
  message: string;
}

/** Stands in for a detail screen whose subject an update has removed. */
export function UnlistedScreen({ message }: UnlistedScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={COMMON_STRINGS.noLongerListed} hasBackButton>
      <ScreenScrollView>
        <EmptyState icon={faCircleInfo} title={message}>
          <ActionButton
            label={COMMON_STRINGS.goBack}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
