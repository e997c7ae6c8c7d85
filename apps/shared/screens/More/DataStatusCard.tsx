import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  ActionButton,
  AppText,
  Card,
  Heading,
  IconTile,
  layoutStyles,
  LiveText,
} from '../../components';
import { MORE_STRINGS } from '../../constants';
import { useServices, useTimeFormatter } from '../../hooks';

const STRINGS = MORE_STRINGS.status;

interface DataStatusCardProps {
  isChecking: boolean;
  onCheck: () => void;
}

export function DataStatusCard({
  isChecking,
  onCheck,
}: DataStatusCardProps): ReactElement {
  const { index, checkedAt, isOnline } = useStore(useServices().content.store);
  const formatTime = useTimeFormatter();
  return (
    <Card>
      <Heading>{STRINGS.title}</Heading>
      <View style={layoutStyles.row}>
        <IconTile
          icon={isOnline ? faCheck : faMobileScreen}
          tint={isOnline ? 'green' : 'gray'}
        />
        <View style={layoutStyles.fill}>
          <LiveText testID="data-status" tabular variant="detailStrong">
            {isOnline
              ? STRINGS.formatOnline(formatTime(index.bundle.publishedAt))
              : STRINGS.formatOffline(formatTime(checkedAt))}
          </LiveText>
          <AppText variant="caption" color="textSecondary">
            {STRINGS.hint}
          </AppText>
        </View>
      </View>
      <ActionButton
        icon={faRotateRight}
        label={isChecking ? STRINGS.checking : STRINGS.check}
        aria-busy={isChecking}
        onPress={onCheck}
      />
    </Card>
  );
}
