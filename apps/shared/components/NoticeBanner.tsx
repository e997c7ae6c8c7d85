import { faBullhorn } from '@fortawesome/free-solid-svg-icons/faBullhorn';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { COMMON_STRINGS } from '../constants';
import { getActiveNotices } from '../domain';
import { useClockValue, useContentIndex, useServices } from '../hooks';
import { FloatingMessage } from './FloatingMessage';
import { IconButton } from './IconButton';

/** The newest notice that has neither expired nor been dismissed. */
export function NoticeBanner(): ReactElement | null {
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
    <FloatingMessage
      testID="notice-banner"
      icon={faBullhorn}
      tint="red"
      message={notice.text}
    >
      <IconButton
        icon={faXmark}
        label={COMMON_STRINGS.dismissNotice}
        color="onFill"
        onPress={() => dismissNotice(notice.id)}
      />
    </FloatingMessage>
  );
}
