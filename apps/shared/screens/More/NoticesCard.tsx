import { faBullhorn } from '@fortawesome/free-solid-svg-icons/faBullhorn';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Heading,
  IconTile,
  layoutStyles,
} from '../../components';
import { MORE_STRINGS } from '../../constants';
import { getActiveNotices } from '../../domain';
import { useClockValue, useContentIndex, useTimeFormatter } from '../../hooks';

/** Every notice that has not expired, dismissed or not. */
export function NoticesCard(): ReactElement | null {
  const { bundle } = useContentIndex();
  const formatTime = useTimeFormatter();
  const nextExpiryMs = useClockValue(nowMs =>
    Math.min(
      ...getActiveNotices(bundle, nowMs).map(notice =>
        Date.parse(notice.expiresAt),
      ),
    ),
  );
  const notices = getActiveNotices(bundle, nextExpiryMs - 1);
  if (notices.length === 0) {
    return null;
  }
  return (
    <Card testID="notices-card">
      <Heading>{MORE_STRINGS.notices.title}</Heading>
      {notices.map(notice => (
        <View key={notice.id} style={layoutStyles.row}>
          <IconTile icon={faBullhorn} tint="red" />
          <View style={layoutStyles.fill}>
            <AppText variant="rowTitle">{notice.text}</AppText>
            <AppText variant="caption" color="textSecondary">
              {MORE_STRINGS.notices.formatUntil(formatTime(notice.expiresAt))}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
