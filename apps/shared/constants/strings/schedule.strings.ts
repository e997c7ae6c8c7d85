export const SCHEDULE_STRINGS = {
  days: 'Jump to a day',
  allStages: 'All stages',
  today: 'Today',
  now: 'Now',
  ended: 'Ended',
  cancelled: 'Cancelled',
  stage: 'Stage',
  empty: 'The schedule is not posted yet',
  emptyHint: 'It will appear here when the organizer publishes it.',
  eventRemoved: 'The organizer has taken this event off the schedule.',
  formatMoved: (earlierTime: string): string => `Moved from ${earlierTime}`,
};
