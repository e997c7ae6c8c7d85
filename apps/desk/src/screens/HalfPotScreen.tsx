import { formatTimestamp, halfPotSchema } from '@boothwalk/shared/domain';
import type { ReactElement } from 'react';
import { Button, Page } from '../components';
import {
  assertEndAfterStart,
  createDateTimeField,
  createDollarField,
  createNumberField,
  createTextField,
} from '../forms';
import {
  useDraft,
  useDraftEdits,
  useErrorToast,
  useFeedback,
  useLive,
} from '../hooks';
import { SalesHoursCard } from './Festival/SalesHoursCard';
import { SectionCard } from './Festival/SectionCard';

const REMOVE_QUESTION = {
  title: 'Remove the half pot?',
  message: 'The guide will have no half-pot card once you publish.',
  confirmLabel: 'Remove it',
};

export function HalfPotScreen(): ReactElement {
  const { halfPot, festival } = useDraft().content;
  const { getServerTime } = useLive();
  const { askConfirmation } = useFeedback();
  const edits = useDraftEdits();
  const errorToast = useErrorToast();

  const fields = [
    createDollarField(
      'totalCents',
      'Total',
      'During the festival, set it on the Today page.',
    ),
    createDateTimeField('salesOpenAt', 'Sales open', festival.timeZone),
    createDateTimeField('drawingAt', 'Drawing', festival.timeZone),
    createNumberField(
      'winnerSharePercent',
      'Winner’s share, in percent',
      'Enter a number from 1 to 100.',
    ),
    createDateTimeField('claimDeadlineAt', 'Claim deadline', festival.timeZone),
    createTextField('rulesText', 'Rules', { control: 'textarea' }),
  ];

  function prepareValues(
    values: Record<string, unknown>,
  ): Record<string, unknown> {
    assertEndAfterStart(
      String(values.salesOpenAt),
      String(values.drawingAt),
      'drawingAt',
    );
    return values.totalCents === halfPot?.totalCents
      ? values
      : { ...values, updatedAt: formatTimestamp(getServerTime()) };
  }

  async function removeHalfPot(): Promise<void> {
    if (await askConfirmation(REMOVE_QUESTION)) {
      edits.mutate(
        [
          {
            type: 'setSection',
            section: 'halfPot',
            expected: halfPot,
            value: null,
          },
        ],
        errorToast,
      );
    }
  }

  return (
    <Page
      title="Half pot"
      description="Where to buy goes under Places, as “Half-pot sales”."
    >
      <SectionCard
        section="halfPot"
        title="The raffle"
        fields={fields}
        schemas={halfPotSchema.shape}
        prepareValues={prepareValues}
      />
      {halfPot && (
        <>
          <SalesHoursCard halfPot={halfPot} />
          <div className="wrap">
            <Button variant="danger" onClick={removeHalfPot}>
              Remove the half pot
            </Button>
          </div>
        </>
      )}
    </Page>
  );
}
