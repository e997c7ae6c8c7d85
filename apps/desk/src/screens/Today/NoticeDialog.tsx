import { formatTimestamp, MINUTE_MS } from '@boothwalk/shared/domain';
import {
  MAX_NOTICE_LENGTH,
  noticeTextSchema,
} from '@boothwalk/shared/domain/draft';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { createSelectField, createTextField, FormDialog } from '../../forms';
import { useLive, useLiveChange } from '../../hooks';

const DURATION_LABELS = {
  30: '30 minutes',
  60: '1 hour',
  120: '2 hours',
  240: '4 hours',
  720: '12 hours',
  1440: '1 day',
  10080: '1 week',
};

const FIELDS = [
  createTextField('text', 'Notice', {
    control: 'textarea',
    hint: 'For example: Rides closed for lightning',
    errorMessage: `Write a notice of up to ${MAX_NOTICE_LENGTH} characters.`,
  }),
  createSelectField('minutes', 'Show it for', Object.entries(DURATION_LABELS)),
];
const SCHEMAS = { text: noticeTextSchema, minutes: z.string() };

interface NoticeDialogProps {
  onClose: () => void;
}

export function NoticeDialog({ onClose }: NoticeDialogProps): ReactElement {
  const { getServerTime } = useLive();
  const liveChange = useLiveChange();
  return (
    <FormDialog<{ text: string; minutes: string }>
      title="Post a notice"
      fields={FIELDS}
      schemas={SCHEMAS}
      initialValues={{ minutes: '60' }}
      submitLabel="Publish notice"
      onSubmit={({ text, minutes }) =>
        liveChange.mutateAsync({
          type: 'postNotice',
          text,
          expiresAt: formatTimestamp(
            getServerTime() + Number(minutes) * MINUTE_MS,
          ),
        })
      }
      onClose={onClose}
    />
  );
}
