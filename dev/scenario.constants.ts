/** Moments of the sample festival, in UTC. */
export const CLOCK_PRESETS = {
  'Before it opens': '2027-10-03T20:00:00Z',
  'Thursday evening': '2027-10-07T23:40:00Z',
  'Friday, 3 AM': '2027-10-08T08:00:00Z',
  'After the drawing': '2027-10-10T01:40:00Z',
};

export const START_TIME = CLOCK_PRESETS['Thursday evening'];

/** Where the dev guide reads and sets the clock that it shares with the service and the desk. */
export const CLOCK_PATH = '/__clock';
