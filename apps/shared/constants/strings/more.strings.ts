export const MORE_STRINGS = {
  halfPot: {
    title: 'Half pot',
    onSale: 'On sale',
    salesEnded: 'Sales closed',
    drawn: 'Drawing held',
    salesOpen: 'Sales open',
    drawing: 'Drawing',
    salesHours: 'Sales hours',
    rules: 'Rules',
    winningNumber: 'Winning number',
    whereToBuy: 'Where to buy',
    outdated: 'may be out of date',
    formatOpens: (time: string): string => `Sales open at ${time}`,
    formatUpdated: (time: string): string => `Last updated ${time}`,
    formatShare: (amount: string, percent: number): string =>
      `Winner takes ${amount} (${percent}%)`,
    formatClaim: (time: string): string => `Claim by ${time}`,
  },
  notices: {
    title: 'Notices',
    formatUntil: (time: string): string => `Until ${time}`,
  },
  status: {
    title: 'Festival data',
    hint: 'The whole guide is stored on this device, so it works with no signal.',
    check: 'Check for updates',
    checking: 'Checking…',
    formatOnline: (time: string): string => `Updated ${time} · offline copy`,
    formatOffline: (time: string): string => `Offline copy from ${time}`,
  },
  about: {
    title: 'About',
    privacy:
      'No data is collected. There is no account and no tracking. Your stars, rider height and location stay on this device.',
    licenses: 'Licenses',
    formatPublisher: (publisher?: string): string =>
      `Boothwalk is free, and is published by ${publisher ? `${publisher}, ` : ''}the nonprofit that runs the festival.`,
    notices: [
      'Boothwalk: © 2027 the Boothwalk authors. MIT License.',
      'Inter typeface: © 2016 The Inter Project Authors. SIL Open Font License 1.1 (openfontlicense.org).',
      'Font Awesome Free icons: © Fonticons, Inc. CC BY 4.0 (fontawesome.com/license/free).',
    ],
  },
};
