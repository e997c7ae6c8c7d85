import { formatCount } from '../../domain';

export const PLAN_STRINGS = {
  empty: 'Star food to build your plan.',
  emptyHint: 'Your stops will line up here from west to east.',
  findFood: 'Find food',
  westEnd: 'West end',
  eastEnd: 'East end',
  delete: 'Delete',
  undo: 'Undo',
  unknownItem: 'An item you starred',
  soldOutEverywhere: 'No other booth has it right now.',
  share: 'Share',
  formatStop: (stopNumber: number): string => `Stop ${stopNumber}`,
  formatWalk: (distance: string): string => `${distance} walk`,
  formatToNextStop: (distance: string): string =>
    `${distance} to the next stop`,
  formatTotal: (amount: string): string => `${amount} total`,
  formatUnpriced: (count: number): string =>
    `${formatCount(count, 'item has', 'items have')} no price`,
  formatSoldOut: (count: number): string => `${count} sold out, not counted`,
  formatDelete: (itemName: string): string => `Delete ${itemName}`,
  formatDeleted: (itemName: string): string => `${itemName} deleted`,
  formatSwitch: (boothNumber: string, distance: string): string =>
    `Switch to booth ${boothNumber} · ${distance}`,
  sharing: {
    title: 'Share your plan',
    linkTitle: 'My festival food plan',
    hint: 'A friend can scan this with their camera. The plan travels inside the link and reaches no server.',
    qrLabel: 'QR code of your plan',
    tooLong: 'This plan is too long for a QR code. Send the link instead.',
    sendLink: 'Send a link',
    outcomes: {
      shared: '',
      dismissed: '',
      copied: 'Link copied. Paste it into a message.',
      failed: 'The link could not be sent. Use the code instead.',
    },
  },
  received: {
    title: 'Shared plan',
    broken: 'This link is broken',
    brokenHint:
      'Part of it may have been cut off. Ask your friend to share the plan again.',
    keepsStars: 'Adding it keeps your own stars.',
    nothingNew: 'All of this is already in your plan.',
    openPlan: 'Open my plan',
    formatAdd: (count: number): string =>
      `Add ${formatCount(count, 'item')} to my plan`,
    formatUnlisted: (count: number): string =>
      `${formatCount(count, 'item is', 'items are')} not in your copy of the guide, which may need an update.`,
  },
};
