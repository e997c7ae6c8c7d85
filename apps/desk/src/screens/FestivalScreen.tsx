import {
  draftFestivalSchema,
  draftStreetSchema,
} from '@boothwalk/shared/domain/draft';
import type { ReactElement } from 'react';
import { Card, Page } from '../components';
import {
  createCoordinatesField,
  createDollarField,
  createNumberField,
  createSelectField,
  createTextField,
  type Field,
} from '../forms';
import { useDraft } from '../hooks';
import { ResetButton } from './Festival/ResetButton';
import { SectionCard } from './Festival/SectionCard';
import { SetupSteps } from './Festival/SetupSteps';

const END_HINT =
  'Paste coordinates from any map app, or stand in the middle of the street there.';

const STREET_FIELDS = [
  createTextField('name', 'Street name'),
  createCoordinatesField('westEnd', 'West end', END_HINT),
  createCoordinatesField('eastEnd', 'East end', END_HINT),
  createSelectField(
    'firstBoothEnd',
    'Booth numbers start in the',
    Object.entries({ west: 'West', east: 'East' }),
  ),
];

function listFestivalFields(currentTimeZone: string): Field[] {
  const timeZones = new Set([
    currentTimeZone,
    ...Intl.supportedValuesOf('timeZone'),
  ]);
  return [
    createTextField('name', 'Festival name'),
    createTextField('publisher', 'Publisher', {
      hint: 'The nonprofit that runs the festival.',
    }),
    {
      ...createSelectField(
        'timeZone',
        'Time zone',
        [...timeZones].map(zone => [zone, zone.replaceAll('_', ' ')] as const),
      ),
      hint: 'Times that are already entered keep their time of day: 7:00 PM stays 7:00 PM.',
    },
    createNumberField(
      'dayStartsAtHour',
      'Day starts at hour',
      'Enter an hour from 0 to 23.',
      'With 4, a 1 AM show is listed under the evening before.',
    ),
    createNumberField(
      'defaultEventMinutes',
      'Default event minutes',
      'Enter a whole number of minutes.',
      'For imported events that have no end.',
    ),
    createDollarField(
      'creditPriceCents',
      'Price of one ride credit',
      'Shows each ride’s price in dollars.',
    ),
  ];
}

export function FestivalScreen(): ReactElement {
  const { festival } = useDraft().content;
  return (
    <Page title="Festival and street">
      <SetupSteps />
      <SectionCard
        section="festival"
        title="Festival"
        fields={listFestivalFields(festival.timeZone)}
        schemas={draftFestivalSchema.shape}
        prepareValues={values => ({
          ...values,
          isFictional: festival.isFictional && values.name === festival.name,
        })}
      />
      <SectionCard
        section="street"
        title="Street"
        fields={STREET_FIELDS}
        schemas={draftStreetSchema.shape}
      />
      <Card title="Start over">
        <div className="wrap">
          <ResetButton mode="nextYear" />
          {!festival.isFictional && <ResetButton mode="empty" />}
          <ResetButton mode="discard" variant="danger" />
        </div>
      </Card>
    </Page>
  );
}
