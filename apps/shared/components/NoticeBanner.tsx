import { faBullhorn } from '@fortawesome/free-solid-svg-icons/faBullhorn';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { COMMON_STRINGS, RADIUS, SPACING } from '../constants';
import { getActiveNotices } from '../domain';
import {
  useAppTheme,
  useClockValue,
  useContentIndex,
  useServices,
} from '../hooks';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

/** The newest notice that has neither expired nor been dismissed. */
export function NoticeBanner(): ReactElement | null {
  const theme = useAppTheme();
  const { bundle } = useContentIndex();
  const { store, dismissNotice } = useServices().notices;
  const dismissedIds = useStore(store, state => state.dismissedIds);
  const noticeId = useClockValue(
    nowMs =>
      getActiveNotices(bundle, nowMs).find(
        ({ id }) => !dismissedIds.includes(id),
      )?.id,
  );
  const notice = bundle.notices?.find(({ id }) => id === noticeId);
  if (!notice) {
    return null;
  }

  return (
    <View
      testID="notice-banner"
      style={[
        styles.banner,
        { backgroundColor: theme.tints.red.fill, boxShadow: theme.shadow },
      ]}
    >
      <Icon icon={faBullhorn} color={theme.onFill} />
      <LiveText
        role="alert"
        variant="detailStrong"
        color="onFill"
        numberOfLines={6}
        style={styles.text}
      >
        {notice.text}
      </LiveText>
      <IconButton
        icon={faXmark}
        label={COMMON_STRINGS.dismissNotice}
        color="onFill"
        onPress={() => dismissNotice(notice.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, marginLeft: SPACING.md, marginVertical: SPACING.md },
});
