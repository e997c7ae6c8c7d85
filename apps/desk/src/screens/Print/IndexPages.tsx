import { COMMON_STRINGS } from '@boothwalk/shared/constants';
import {
  compareBoothNumbers,
  formatPrice,
  getBoothMenu,
  joinOfferings,
  sortByName,
  type ContentIndex,
  type OfferingDetails,
} from '@boothwalk/shared/domain';
import type { ReactElement } from 'react';

interface IndexPagesProps {
  index: ContentIndex;
  title: string;
}

function formatMenuEntry({ item, offering }: OfferingDetails): string {
  return [
    item.name,
    offering.priceCents !== null && formatPrice(offering.priceCents),
    offering.soldOut && '(sold out)',
  ]
    .filter(Boolean)
    .join(' ');
}

export function IndexPages({ index, title }: IndexPagesProps): ReactElement {
  const { booths, menuItems } = index.bundle;

  function listBoothNumbers(itemId: string): string[] {
    const numbers = joinOfferings(
      index,
      index.offeringsByItemId.get(itemId),
    ).map(({ booth }) => booth.number);
    return [...new Set(numbers)].sort(compareBoothNumbers);
  }

  return (
    <>
      <section className="paper">
        <h2>{title} · Booths and menus</h2>
        <div className="paper-columns">
          {booths
            .toSorted((left, right) =>
              compareBoothNumbers(left.number, right.number),
            )
            .map(booth => (
              <p key={booth.id} className="paper-booth">
                <strong>
                  {booth.number} · {booth.orgName}
                </strong>
                <em>
                  {COMMON_STRINGS.sides[booth.side]}
                  {booth.cashOnly && ', cash only'}.{' '}
                </em>
                {getBoothMenu(index, booth.id).map(formatMenuEntry).join(', ')}
              </p>
            ))}
        </div>
      </section>
      <section className="paper">
        <h2>{title} · Food from A to Z, with booth numbers</h2>
        <div className="paper-columns">
          {sortByName(menuItems, item => item).map(item => (
            <p key={item.id} className="paper-item">
              {item.name}{' '}
              <strong>{listBoothNumbers(item.id).join(', ')}</strong>
            </p>
          ))}
        </div>
      </section>
    </>
  );
}
