import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { importTexts, listErrors, listOfferings } from '../../test/sheets';

const HEADER = ['Booth', 'Item', 'Price'];
const ROWS = [
  ['12', 'Corn Dog', '$4.50'],
  ['13', 'Bacon, Egg & Cheese', '5'],
];

test('any usual way of saving a sheet gives the same menu', async () => {
  const dialects = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    prefix: fc.constantFrom('', '\ufeff'),
    titleRows: fc.constantFrom([], [['Our menu, 2027'], []], [['Menu']]),
    header: fc.constantFrom(HEADER, ['BOOTH #', ' menu item ', 'Price ($)']),
    gapRows: fc.constantFrom([], [['', '', ''], []]),
  });
  await fc.assert(
    fc.asyncProperty(
      dialects,
      async ({ prefix, titleRows, header, gapRows, ...format }) => {
        const menu =
          prefix +
          Papa.unparse(
            [...titleRows, header, ROWS[0], ...gapRows, ROWS[1]],
            format,
          );
        expect(listOfferings((await importTexts({ menu })).draft)).toEqual([
          '12 Corn Dog 450',
          '13 Bacon, Egg & Cheese 500',
        ]);
      },
    ),
  );
});

test('reads a workbook’s date and time cells in the festival’s zone', async () => {
  const workbook = await writeExcelFile([
    ['Title', 'Stage', 'Date', 'Start', 'End'],
    [
      'Parade',
      'Main',
      { value: new Date('2027-10-04T00:00:00Z'), format: 'mm/dd/yyyy' },
      { value: 19 / 24, format: 'h:mm AM/PM' },
      { value: 20.5 / 24, format: 'h:mm' },
    ],
  ]).toBuffer();
  const { draft } = await importTexts({ 'book.xlsx': workbook });
  expect(draft.events).toMatchObject([
    { startAt: '2027-10-05T00:00:00Z', endAt: '2027-10-05T01:30:00Z' },
  ]);
});

test('recognizes a sheet by its columns when its name says nothing', async () => {
  const { sheets } = await importTexts({
    booths: undefined,
    sheet1: 'No.,Name,Side\n1,Choir,N',
    sheet2: 'Ride,Height\nWheel,48"',
  });
  expect(sheets.map(sheet => sheet.kind)).toEqual([
    'festival',
    'booths',
    'rides',
  ]);
});

test('uses the organizer’s column mapping', async () => {
  const options = { columns: { 'menu.csv': { booth: 1, item: 0 } } };
  expect(
    listOfferings(
      (await importTexts({ menu: 'What,Spot\nGyro,12' }, { options })).draft,
    ),
  ).toEqual(['12 Gyro']);
});

test('names the columns that it does not use', async () => {
  const { problems } = await importTexts({
    menu: 'Booth,Item,Contact\n12,Gyro,Sam',
  });
  expect(problems).toMatchObject([
    { severity: 'warning', message: 'These columns were not used: Contact.' },
  ]);
});

test('lists every problem at once, by sheet, row and column', async () => {
  const result = await importTexts({
    menu: 'Our menu\n\nBooth,Item,Price\n99,Gyro,5\n12,Tea,-1',
    rides: 'Name,Max\nWheel,tall',
  });
  expect(result.draft).toBeNull();
  expect(listErrors(result)).toMatchObject([
    { sheet: 'menu.csv', row: 4, column: 'Booth' },
    { sheet: 'menu.csv', row: 5, column: 'Price' },
    { sheet: 'rides.csv', row: 2, column: 'Max' },
  ]);
});

test.each([
  [
    'a missing column',
    'menu.csv',
    () => 'Booth,Price\n12,5',
    /needs these headings: Item/,
  ],
  [
    'an unclosed quote',
    'menu.csv',
    () => 'Booth,Item\n12,"Gyro\n13,Tea',
    /Row 2 has a quotation mark/,
  ],
  [
    'an unquoted comma',
    'menu.csv',
    () => 'Booth,Item\n12,Ham, Egg',
    /more cells than the header/,
  ],
  [
    'an overlong cell',
    'menu.csv',
    () => `Booth,Item\n12,${'1'.repeat(10_001)}`,
    /Row 2 has a cell of more than 10,000/,
  ],
  [
    'a formula error',
    'menu.csv',
    () => 'Booth,Item\n12,#REF!',
    /formula error/,
  ],
  [
    'another encoding',
    'menu.csv',
    () => Buffer.from('Booth,Item\n12,Crêpe', 'latin1'),
    /CSV UTF-8/,
  ],
  ['an old workbook', 'menu.xls', () => 'binary', /Save it as .xlsx/],
  ['a damaged workbook', 'menu.xlsx', () => 'not a zip', /damaged/],
  [
    'more than 10 MB',
    'menu.csv',
    () => Buffer.alloc(10 * 1024 * 1024 + 1),
    /10 MB/,
  ],
  [
    'more than 50,000 rows',
    'menu.csv',
    () => `Booth,Item\n${'12,Gyro\n'.repeat(50_001)}`,
    /50,000 rows/,
  ],
  [
    'more than 50 MB unpacked',
    'menu.xlsx',
    () =>
      zipSync({ 'sheet.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 1 }),
    /50 MB/,
  ],
  [
    'a cell in row 1,000,000',
    'menu.xlsx',
    () => zipSync({ 'sheet.xml': Buffer.from('<c r="A1000000"><v>1</v></c>') }),
    /50,000 rows/,
  ],
])(
  'refuses %s and names the cause',
  async (_description, fileName, createContent, expected) => {
    expect(
      listErrors(await importTexts({ [fileName]: createContent() })),
    ).toMatchObject([{ message: expect.stringMatching(expected) }]);
  },
);

test('keeps a Notes column out of a setting’s value', async () => {
  const { draft } = await importTexts({
    festival:
      'Setting,Value,Notes\nName,Harvest Fair,as on the poster\nTime zone,UTC',
  });
  expect(draft.festival.name).toBe('Harvest Fair');
});

test.each([
  ['has no rows', { menu: 'Booth,Item' }],
  ['is not recognized', { eats: 'Where,What\n12,Tea' }],
])(
  'does not empty a whole festival’s menu because its sheet %s',
  async (_description, sheets) => {
    const { draft } = await importTexts({ menu: 'Booth,Item\n12,Tea' });
    const result = await importTexts(sheets, { draft, isWholeFestival: true });
    expect(listErrors(result)[0].message).toContain(
      'would empty the festival’s Menu',
    );
  },
);

test('skips rows that only draw a line', async () => {
  const { draft } = await importTexts({
    menu: 'Booth,Item\n12,Tea\n-----,-----\n13,Pie\n===',
  });
  expect(listOfferings(draft)).toEqual(['12 Tea', '13 Pie']);
});
