export const LOCATION_STRINGS = {
  off: 'Location off — distances from festival center.',
  locating: 'Finding you — distances from festival center.',
  farAway: 'You are more than 5 miles away — distances from festival center.',
  approximate: 'Precise location may be off.',
  blockedInBrowser: 'Allow location for this site in your browser’s settings.',
  turnOn: 'Turn on',
  retry: 'Try again',
  openSettings: 'Open settings',
};
