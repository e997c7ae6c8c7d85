const COORDINATES = {
  latitude: ['Latitude', 'lat'],
  longitude: ['Longitude', 'lng', 'lon', 'long'],
} as const;

const POSITION = {
  location: ['Location', 'where', 'position'],
  ...COORDINATES,
} as const;

const BOOTH = {
  booth: [
    'Booth',
    'booth number',
    'booth no',
    'booth num',
    'booth id',
    'stall',
    'stall number',
    'space',
    'number',
    'no',
    '#',
    'id',
  ],
  organization: [
    'Organization',
    'organisation',
    'organization name',
    'org',
    'org name',
    'vendor',
    'vendor name',
    'booth name',
    'group',
    'nonprofit',
    'run by',
  ],
  side: ['Side', 'side of street', 'street side', 'north/south', 'n/s'],
  ...COORDINATES,
} as const;

const TIME_RANGE = {
  date: ['Date', 'start date', 'day'],
  start: [
    'Start',
    'start time',
    'starts',
    'start at',
    'datetime start',
    'begins',
    'opens',
    'from',
    'time',
    'when',
  ],
  end: [
    'End',
    'end time',
    'ends',
    'end at',
    'datetime end',
    'finish',
    'closes',
    'until',
    'to',
  ],
} as const;

/**
 * The sheets of a festival, in import order. In each list of names the first is the
 * one that templates use, and the others are also recognized, in order of preference.
 * `required` lists groups of fields; a sheet needs one field of each group.
 */
export const SHEETS = {
  festival: {
    names: ['Festival', 'settings'],
    layout: 'settings',
    required: [['timeZone', 'publisher', 'westEnd']],
    fields: {
      name: ['Name', 'festival name'],
      publisher: ['Publisher', 'published by', 'organizer'],
      timeZone: ['Time zone', 'tz'],
      dayStartsAtHour: ['Day starts at hour'],
      defaultEventMinutes: ['Default event minutes', 'default event length'],
      creditPrice: ['Credit price', 'ticket price'],
      isFictional: ['Fictional'],
      street: ['Street', 'street name'],
      westEnd: ['West end'],
      eastEnd: ['East end'],
      firstBoothEnd: ['Booth numbers start at'],
    },
  },
  categories: {
    names: ['Categories'],
    layout: 'table',
    required: [['name']],
    fields: { name: ['Category', 'categories', 'name'] },
  },
  booths: {
    names: ['Booths', 'vendors', 'stalls', 'organizations'],
    layout: 'table',
    required: [['booth'], ['organization']],
    fields: {
      ...BOOTH,
      organization: [...BOOTH.organization, 'name'],
      order: ['Order', 'booth order', 'walk order'],
      cashOnly: ['Cash only'],
    },
  },
  layout: {
    names: ['Layout', 'areas', 'streets', 'plan'],
    layout: 'table',
    required: [['name'], ['kind']],
    fields: {
      name: ['Name'],
      kind: ['Kind', 'type'],
      ...POSITION,
      length: ['Length (ft)', 'length'],
      depth: ['Depth (ft)', 'depth', 'width'],
    },
  },
  places: {
    names: ['Places', 'amenities', 'facilities', 'stages'],
    layout: 'table',
    required: [['name'], ['kind']],
    fields: {
      name: ['Name', 'place', 'label'],
      kind: ['Kind', 'type'],
      ...POSITION,
      accessible: ['Accessible', 'wheelchair', 'ada'],
    },
  },
  menu: {
    names: ['Menu', 'food', 'offerings'],
    layout: 'table',
    required: [
      ['booth', 'organization'],
      ['item', 'wholeMenu'],
    ],
    fields: {
      booth: BOOTH.booth,
      wholeMenu: [
        'Whole menu',
        'items',
        'menu items',
        'products',
        'menu',
        'foods',
        'food items',
        'dishes',
      ],
      item: [
        'Item',
        'item name',
        'menu item',
        'food item',
        'food',
        'dish',
        'product',
        'name',
      ],
      category: ['Category', 'food category', 'food type', 'type'],
      price: ['Price', 'prices', 'cost', 'amount'],
      note: ['Note', 'notes', 'description', 'details', 'comments'],
      tags: ['Tags', 'tag', 'keywords', 'dietary'],
      soldOut: ['Sold out'],
      earlierNames: ['Earlier names', 'earlier name', 'renamed from'],
      organization: [...BOOTH.organization, 'name'],
      side: BOOTH.side,
      ...COORDINATES,
    },
  },
  schedule: {
    names: ['Schedule', 'events', 'entertainment', 'program', 'lineup'],
    layout: 'table',
    required: [['title'], ['stage'], ['start']],
    fields: {
      title: [
        'Title',
        'event',
        'event name',
        'act',
        'performer',
        'band',
        'artist',
        'show',
        'name',
      ],
      stage: ['Stage', 'venue', 'location', 'where', 'place'],
      ...TIME_RANGE,
      description: ['Description', 'details', 'about', 'notes'],
      cancelled: ['Cancelled', 'canceled'],
      movedFrom: ['Moved from', 'original start'],
      endDate: ['End date'],
      ...COORDINATES,
    },
  },
  rides: {
    names: ['Rides', 'midway', 'carnival', 'heights', 'games'],
    layout: 'table',
    required: [['name'], ['height', 'minAlone', 'minWithAdult', 'max']],
    fields: {
      name: ['Name', 'ride', 'ride name', 'attraction'],
      kind: ['Kind', 'type'],
      credits: ['Credits', 'credit', 'tickets', 'coupons'],
      minAlone: [
        'Min alone',
        'minimum alone',
        'min height alone',
        'minimum height alone',
        'height alone',
        'min alone in',
        'alone',
        'min height',
        'minimum height',
        'height min',
        'height minimum',
        'minimum',
        'min',
      ],
      minWithAdult: [
        'Min with adult',
        'minimum with adult',
        'min height with adult',
        'minimum height with adult',
        'height with adult',
        'min with adult in',
        'min w/ adult',
        'with adult',
        'w/ adult',
        'accompanied',
      ],
      max: [
        'Max',
        'maximum',
        'max height',
        'maximum height',
        'height max',
        'height maximum',
        'max in',
      ],
      height: [
        'Height',
        'height requirement',
        'height requirements',
        'height limit',
        'height limits',
        'height rule',
        'height restriction',
      ],
      ...POSITION,
    },
  },
  halfPot: {
    names: ['Half pot', 'raffle'],
    layout: 'settings',
    required: [['salesOpen'], ['drawing']],
    fields: {
      total: ['Total'],
      totalUpdated: ['Total updated', 'updated'],
      salesOpen: ['Sales open', 'sales open at'],
      drawing: ['Drawing', 'drawing at'],
      rules: ['Rules'],
      winnerShare: ['Winner’s share', 'winner share'],
      winningNumber: ['Winning number'],
      claimDeadline: ['Claim deadline', 'claim by'],
    },
  },
  salesHours: {
    names: ['Sales hours', 'half pot hours'],
    layout: 'table',
    required: [['start'], ['end']],
    fields: TIME_RANGE,
  },
  notices: {
    names: ['Notices', 'alerts', 'announcements'],
    layout: 'table',
    required: [['text'], ['expires']],
    fields: {
      text: ['Notice', 'text', 'message'],
      expires: ['Expires', 'expires at', 'until'],
    },
  },
} as const;

export type SheetKind = keyof typeof SHEETS;
export type SheetField<Kind extends SheetKind> =
  keyof (typeof SHEETS)[Kind]['fields'] & string;

export const SHEET_KINDS = Object.keys(SHEETS) as SheetKind[];

export const IMPORT_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 50 * 1024 * 1024,
  rows: 50_000,
  files: 16,
};

export const FILE_TOO_LARGE_MESSAGE =
  'The file is larger than 10 MB. Remove pictures and unused tabs, or save the sheet as CSV.';
