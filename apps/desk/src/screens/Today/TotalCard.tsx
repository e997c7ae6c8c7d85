import {
  formatDollars,
  formatTimeWithDay,
  halfPotSchema,
  type HalfPot,
} from '@boothwalk/shared/domain';
import { isSurprisingTotal } from '@boothwalk/shared/domain/draft';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components';
import { createDollarField, Form } from '../../forms';
import { useFeedback, useLive, useLiveChange } from '../../hooks';

const FIELDS = [createDollarField('totalCents', 'New total')];

interface TotalCardProps {
  halfPot: HalfPot;
}

export function TotalCard({ halfPot }: TotalCardProps): ReactElement {
  const { content, now } = useLive();
  const { askConfirmation } = useFeedback();
  const liveChange = useLiveChange();
  const [publishCount, setPublishCount] = useState(0);

  async function publishTotal({
    totalCents,
  }: Pick<HalfPot, 'totalCents'>): Promise<void> {
    const question = {
      title:
        totalCents < halfPot.totalCents
          ? 'The total would go down'
          : 'That is at least ten times as much',
      message: `It is ${formatDollars(halfPot.totalCents)} now, and you typed ${formatDollars(totalCents)}.`,
      confirmLabel: `Publish ${formatDollars(totalCents)}`,
    };
    if (
      !isSurprisingTotal(halfPot.totalCents, totalCents) ||
      (await askConfirmation(question))
    ) {
      await liveChange.mutateAsync({
        type: 'setTotal',
        totalCents,
        expectedTotalCents: halfPot.totalCents,
      });
      setPublishCount(publishCount + 1);
    }
  }

  return (
    <Card title="Half pot">
      <div>
        <p className="total">{formatDollars(halfPot.totalCents)}</p>
        <small>
          Updated{' '}
          {formatTimeWithDay(halfPot.updatedAt, content.festival.timeZone, now)}
        </small>
      </div>
      <Form<Pick<HalfPot, 'totalCents'>>
        key={publishCount}
        fields={FIELDS}
        schemas={halfPotSchema.shape}
        initialValues={{}}
        submitLabel="Publish total"
        onSubmit={publishTotal}
      />
    </Card>
  );
}
