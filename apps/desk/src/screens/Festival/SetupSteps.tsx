import { faCircleCheck } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Card } from '../../components';
import { useDraft, useLive } from '../../hooks';
import { ResetButton } from './ResetButton';

/** Leads from the sample festival to the organizer's own. It goes away once theirs is published. */
export function SetupSteps(): ReactElement | null {
  const live = useLive().content;
  const { festival, street, booths } = useDraft().content;
  if (!live.festival.isFictional) {
    return null;
  }
  if (festival.isFictional) {
    return (
      <Card title="Set up your own festival">
        <p className="secondary">
          The draft holds the sample. Start with an empty one, then bring in
          your spreadsheets.
        </p>
        <div className="wrap">
          <ResetButton mode="empty" variant="primary" />
        </div>
      </Card>
    );
  }

  const hasStreet = street.westEnd !== null && street.eastEnd !== null;
  const steps = [
    {
      isDone: festival.name !== '',
      content: 'Name the festival and check its time zone, below.',
    },
    { isDone: hasStreet, content: 'Set the street’s two ends, below.' },
    {
      isDone: booths.length > 0,
      content: <Link to="/import">Import your spreadsheets.</Link>,
    },
    { isDone: false, content: <Link to="/plan">Look over the plan.</Link> },
    { isDone: false, content: <Link to="/review">Publish it.</Link> },
  ];
  return (
    <Card title="Set up your own festival">
      <ol className="steps">
        {steps.map(({ isDone, content }, index) => (
          <li key={index}>
            {content}{' '}
            {isDone && (
              <FontAwesomeIcon
                icon={faCircleCheck}
                aria-label="Done"
                aria-hidden={false}
              />
            )}
          </li>
        ))}
      </ol>
    </Card>
  );
}
