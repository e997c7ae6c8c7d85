import { rideSchema, type HeightLimits } from '@boothwalk/shared/domain';
import type { HeightQuestion } from '@boothwalk/shared/domain/deskApi';
import type { ReactElement } from 'react';
import { Card } from '../../components';
import { Form } from '../../forms';
import { useFeedback } from '../../hooks';
import { assertHeightsOrdered, HEIGHT_FIELDS } from '../Tables/programEditors';

interface HeightQuestionCardProps {
  question: HeightQuestion;
  onAnswer: (limits: HeightLimits) => void;
}

export function HeightQuestionCard({
  question,
  onAnswer,
}: HeightQuestionCardProps): ReactElement {
  const { askConfirmation } = useFeedback();

  async function submitLimits(limits: HeightLimits): Promise<void> {
    assertHeightsOrdered(limits);
    const isConfirmed =
      Object.values(limits).some(inches => inches !== null) ||
      (await askConfirmation({
        title: 'No height limit?',
        message: `Every field is empty, so the guide will say that a child of any height can ride ${question.rideName}.`,
        confirmLabel: 'It has no limit',
      }));
    if (isConfirmed) {
      onAnswer(limits);
    }
  }
  return (
    <Card title={`What are the limits for ${question.rideName}?`}>
      <p>
        The sheet says “{question.wording}”. A height limit is never guessed.
      </p>
      <Form<HeightLimits>
        fields={HEIGHT_FIELDS}
        schemas={rideSchema.shape}
        initialValues={{}}
        submitLabel="Use these limits"
        onSubmit={submitLimits}
      />
    </Card>
  );
}
