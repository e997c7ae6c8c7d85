import {
  formatCount,
  STREET_SIDES,
  type StreetSide,
} from '@boothwalk/shared/domain';
import type { DraftEdit } from '@boothwalk/shared/domain/draft';
import type { ReactElement } from 'react';
import { Button, Card } from '../../components';
import { useDraft, useDraftEdits, useErrorToast } from '../../hooks';

/** Gives every booth that lacks a side one, by whether its number is odd. */
export function SideAssigner(): ReactElement | null {
  const booths = useDraft().content.booths.filter(
    booth => !booth.side && !booth.coordinates,
  );
  const edits = useDraftEdits();
  const errorToast = useErrorToast();

  function assignSides(oddSide: StreetSide): void {
    const evenSide = oddSide === 'north' ? 'south' : 'north';
    const changes = booths.map((booth): DraftEdit => {
      const side = /[13579]\D*$/.test(booth.number) ? oddSide : evenSide;
      return {
        type: 'saveRow',
        table: 'booths',
        expected: booth,
        values: { ...booth, side },
      };
    });
    edits.mutate(changes, errorToast);
  }

  return booths.length === 0 ? null : (
    <Card
      title={`${formatCount(booths.length, 'booth needs', 'booths need')} a side of the street`}
    >
      <p className="secondary">
        If odd and even numbers face each other, set them all at once. Otherwise
        edit each booth, or import a Side column.
      </p>
      <div className="wrap">
        {STREET_SIDES.map(side => (
          <Button
            key={side}
            disabled={edits.isPending}
            onClick={() => assignSides(side)}
          >
            Odd numbers on the {side} side
          </Button>
        ))}
      </div>
    </Card>
  );
}
