import { halfPotSchema, type HalfPot } from '@boothwalk/shared/domain';
import { useState, type ReactElement } from 'react';
import { createDateTimeField, createTextField, FormDialog } from '../../forms';
import { useLive, useLiveChange } from '../../hooks';

interface WinningNumberDialogProps {
  halfPot: HalfPot;
  onClose: () => void;
}

export function WinningNumberDialog({
  halfPot,
  onClose,
}: WinningNumberDialogProps): ReactElement {
  const { timeZone } = useLive().content.festival;
  const liveChange = useLiveChange();
  const [expectedWinningNumber] = useState(halfPot.winningNumber);
  return (
    <FormDialog<Pick<HalfPot, 'winningNumber' | 'claimDeadlineAt'>>
      title="The drawing’s result"
      fields={[
        createTextField('winningNumber', 'Winning number', {
          hint: 'Visitors see it once the drawing’s time has come.',
        }),
        createDateTimeField('claimDeadlineAt', 'Claim deadline', timeZone),
      ]}
      schemas={halfPotSchema.shape}
      initialValues={halfPot}
      submitLabel="Publish number"
      onSubmit={({ winningNumber, claimDeadlineAt }) =>
        liveChange.mutateAsync({
          type: 'setResult',
          winningNumber,
          claimDeadlineAt,
          expectedWinningNumber,
        })
      }
      onClose={onClose}
    />
  );
}
