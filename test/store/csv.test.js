import fc from 'fast-check';
import Papa from 'papaparse';
import { updatePack } from '../../src/store/slices/packsSlice';
import {
  exportCsv,
  importCsv,
  openCsv,
  previewCsv,
} from '../../src/store/transfers';
import { anyFleet, enterFleet } from '../support/anyFleet';
import { perCell } from '../support/builders';
import { disk } from '../support/nativeFakes';
import Phone from '../support/Phone';

const step = () => {};
const HEADER = 'Label,Chemistry,Cells,Date,Volts';

let phone;
async function newPhone() {
  disk.reset();
  phone = await Phone.launched();
}
beforeEach(newPhone);

async function run(thunk, text, answers = {}) {
  phone.file = { text };
  const { table } = await phone.do(openCsv({ step }));
  return phone.do(thunk({ table, answers, step }));
}

const lines = (...rows) => `${rows.join('\n')}\n`;
const questionsOf = async (text, answers) =>
  (await run(previewCsv, text, answers)).questions.map(q => q.id);
const voltsByPack = async () =>
  Object.values(await phone.records()).map(({ logs }) =>
    logs.map(log => log.perCellVolts),
  );

test('an export imports into an empty app with no field lost, and again adds nothing', () =>
  fc.assert(
    fc.asyncProperty(anyFleet, async fleet => {
      await newPhone();
      await enterFleet(phone, fleet);
      await phone.do(exportCsv({ step }));
      const { text } = phone.file;
      const records = await phone.records();
      expect(
        Papa.parse(text, { delimiter: ',' })
          .data.flat()
          .filter(cell => /^[=+\-@]/.test(cell)),
      ).toEqual([]);

      await newPhone();
      await run(importCsv, text);
      expect(await phone.records()).toEqual(records);
      expect(await run(importCsv, text)).toEqual({ packs: 0, readings: 0 });
    }),
    { seed: 11, numRuns: 60 },
  ));

describe('rows', () => {
  test('join a renamed pack by our id', async () => {
    const pack = await phone.addPack({}, perCell(380));
    await phone.do(exportCsv({ step }));
    await phone.do(updatePack({ packId: pack.id, label: 'Renamed' }));
    expect(await run(importCsv, phone.file.text)).toEqual({
      packs: 0,
      readings: 0,
    });
  });

  test('join by label, chemistry and cells, and an old one never becomes the latest', async () => {
    await phone.addPack({}, perCell(380));
    const text = lines(
      HEADER,
      'r6-01,LiPo,6,2026-01-02,25.2',
      'R6-01,LiPo,6,2026-01-01,21.6',
      'R6-01,LiPo,4,2026-01-01,16',
    );
    expect(await run(importCsv, text)).toEqual({ packs: 1, readings: 3 });
    expect(await voltsByPack()).toEqual([[3.6, 4.2, 3.8], [4]]);
    expect(await run(importCsv, text)).toEqual({ packs: 0, readings: 0 });
  });

  test('of one day keep their order, whichever way the file runs', async () => {
    const rows = [
      'A,LiPo,1,2026-01-01,3.5',
      'A,LiPo,1,2026-01-02,4.2',
      'A,LiPo,1,2026-01-02,4.2',
      'A,LiPo,1,2026-01-02,3.8',
    ];
    await run(importCsv, lines(HEADER, ...rows));
    await run(
      importCsv,
      lines(HEADER, ...rows.reverse()).replaceAll('A,', 'B,'),
    );
    expect(await voltsByPack()).toEqual(Array(2).fill([3.5, 4.2, 4.2, 3.8]));
  });

  test('added under known ones of the same day come after them', async () => {
    const rows = [
      'A,LiPo,1,2026-01-02,3.8',
      'A,LiPo,1,2026-01-02,4.2',
      'B,LiPo,1,2026-01-01,3.5',
    ];
    await run(importCsv, lines(HEADER, rows[0]));
    await run(importCsv, lines(HEADER, ...rows));
    expect(await voltsByPack()).toEqual([[3.8, 4.2], [3.5]]);
  });

  test('copied within an export and changed are new readings', async () => {
    await phone.addPack({ cellCount: 1 }, perCell(380));
    await phone.do(exportCsv({ step }));
    phone.wait(24);
    const [header, row] = phone.file.text.split('\r\n');
    const copy = row.replaceAll('3.80', '4.20').replace('01-08', '01-09');
    await run(importCsv, lines(header, copy, row));
    expect(await voltsByPack()).toEqual([[3.8, 4.2]]);
  });

  test('that list one label twice say so', async () => {
    const { refused } = await run(
      previewCsv,
      lines('Name,Type', 'CNHL,6S LiPo', 'CNHL,LiPo 6S'),
    );
    expect(refused).toEqual([
      { line: 3, cause: expect.stringContaining('CNHL is already on line 2') },
    ]);
  });

  test('can give the time and each cell in columns of their own', async () => {
    await run(
      importCsv,
      lines(
        'Pack,Type,S,Date,Time,Cell 2,Cell 1 (V)',
        'A,LiPo,2,2026-01-02 00:00:00,14:30,3.70,3.85',
      ),
    );
    expect(Object.values(await phone.records())[0].logs).toMatchObject([
      {
        cellVolts: [3.85, 3.7],
        totalVolts: 7.55,
        loggedAt: '2026-01-02T13:30:00.000Z',
      },
    ]);
  });

  test('are refused by their line in the file, with the cause', async () => {
    const { refused, totals } = await run(
      previewCsv,
      [
        'Label,Chemistry,Cells,Date,Total volts,Cell voltages,Note',
        'A,LiPo,2,2026-01-01,7.6,,"two\nlines"',
        '',
        ',LiPo,2,2026-01-01,7.6,,',
        'B,LiPo,20,2026-01-01,7.6,,',
        'B,LiPo,2,2026-02-30,7.6,,',
        'B,LiPo,2,2062-01-01,7.6,,',
        'B,LiPo,2,2026-01-01,full,,',
        'B,LiPo,2,2026-01-01,7.6,4.2 4.2,',
        'B,LiPo,2,2026-01-01,7.6,3.8,',
        'B,LiPo,2,2026-01-01,7,6,,note',
        'B,LiPo,2,2026-01-01,7',
      ].join('\n'),
    );
    expect(totals).toEqual({ packs: 1, readings: 1 });
    expect(refused.map(({ line, cause }) => `${line}: ${cause}`)).toEqual([
      '5: The row has no label',
      '6: 20 is not a cell count from 1 to 14',
      '7: 2026-02-30 is not a date with a day, month and year',
      '8: 2062-01-01 is in the future',
      '9: full is not a voltage',
      "10: The row's voltages disagree with each other",
      '11: 1 cell voltage for a pack of 2 cells',
      '12: More values than the header has columns',
      '13: The file is cut short in this row',
    ]);
  });

  test('read alike with mixed line ends, no-break spaces and full-width digits', async () => {
    await phone.addPack({ label: 'Five A' });
    await run(
      importCsv,
      `${HEADER}\r\nFive A,LiPo,6,2026-01-01,"25.2"\r\nFive\u00A0A,LiPo,6,2026-01-02,21.6\nFive A,LiPo,6,2026-01-03,２２．８\n`,
    );
    expect(await voltsByPack()).toEqual([[4.2, 3.6, 3.8]]);
  });

  test('that fit two packs of one label are refused', async () => {
    await phone.addPack();
    await phone.addPack();
    const { refused } = await run(
      previewCsv,
      lines(HEADER, 'R6-01,LiPo,6,2026-01-01,22.8'),
    );
    expect(refused).toEqual([
      { line: 2, cause: expect.stringContaining('More than one') },
    ]);
  });

  test('of a long file are all read, with progress', async () => {
    const rows = Array.from(
      { length: 9000 },
      (_, n) => `"P\n${n % 9}",LiPo,6,2026-01-01,22.8`,
    );
    phone.file = { text: lines(HEADER, ...rows) };
    const progress = jest.fn();
    const { table } = await phone.do(openCsv({ step: () => progress }));
    expect(table.rows).toHaveLength(9000);
    expect(table.rows.at(-1).line).toBe(18_000);
    expect(progress.mock.calls.length).toBeGreaterThan(1);
  });
});

describe('what cannot be known is asked', () => {
  test.each([
    [
      'nothing',
      [HEADER, 'A,LiPo,6,03/04/2026,22.8', 'A,LiPo,6,13/04/2026,22.8'],
      [],
    ],
    ['the date order', [HEADER, 'A,LiPo,6,03.04.2026,22.8'], ['dateOrder']],
    [
      'the order of dates that disagree',
      [HEADER, 'A,LiPo,6,13/04/2026,22.8', 'A,LiPo,6,04/13/2026,22.8'],
      ['dateOrder'],
    ],
    [
      'the order, whatever one mistyped date suggests',
      [HEADER, 'A,LiPo,6,91/07/2026,22.8', 'A,LiPo,6,01/07/2026,22.8'],
      ['dateOrder'],
    ],
    [
      'whether nominal voltages were measured',
      [HEADER, 'A,LiPo,6,2026-01-01,22.2', 'B,LiHV,6,2026-01-01,22.8'],
      ['measured'],
    ],
    [
      'a header whose bracket is no unit',
      [`${HEADER} (before flight)`, 'A,LiPo,6,2026-01-01,25.2'],
      ['column:volts'],
    ],
    ['total or per cell', [HEADER, 'A,LiPo,6,2026-01-01,3.8'], ['voltsMode']],
    [
      'nothing when the header says',
      [`${HEADER} (per cell)`, 'A,LiPo,6,2026-01-01,3.8'],
      [],
    ],
    ['the day of undated readings', [HEADER, 'A,LiPo,6,,22.8'], ['undatedDay']],
    [
      'chemistry and cells, whatever the voltage',
      ['Label,Date,Volts', 'A,2026-01-01,25.2'],
      ['chemistry', 'cellCount'],
    ],
    [
      'a column with an unknown name',
      ['Label,Chemistry,Cells,Date,Spannung', 'A,LiPo,6,2026-01-01,22.8'],
      ['column:volts'],
    ],
    [
      'two columns of one name',
      [`${HEADER},Volts`, 'A,LiPo,6,2026-01-01,25.2,21.6'],
      ['column:volts'],
    ],
  ])('%s', async (_, rows, ids) => {
    expect(await questionsOf(lines(...rows))).toEqual(ids);
  });

  test('and the answers are used', async () => {
    await run(importCsv, lines('Akku;Spannung', 'A;4,2'), {
      'column:label': 0,
      'column:volts': 1,
      chemistry: 'LIHV',
      cellCount: 4,
      voltsMode: 'PER_CELL',
      undatedDay: '2026-12-24',
    });
    expect(Object.values(await phone.records())).toMatchObject([
      {
        label: 'A',
        chemistry: 'LIHV',
        logs: [{ totalVolts: 16.8, loggedAt: '2026-12-23T23:00:00.000Z' }],
      },
    ]);
  });

  test('but not the kind of a pack that the app already has', async () => {
    await phone.addPack();
    expect(
      await questionsOf(lines('Label,Date,Volts', 'R6-01,2026-01-01,22.8')),
    ).toEqual([]);
    expect(await questionsOf(lines('Label,Cells', 'R6-01,4'))).toEqual([
      'chemistry',
    ]);
  });
});

test.each([
  ['empty', ' \n', 'The file is empty'],
  [
    'a column for each date',
    lines('Pack,2026-11-01,2026-11-08', 'A,22.8,22.7'),
    'one row for each',
  ],
  [
    'a column for each pack',
    lines('Date,A,B', '2026-11-01,22.8,22.7'),
    'one row for each',
  ],
  ['only a header', lines(HEADER), 'no rows'],
  ['without a header', lines('A,LiPo,6', 'B,LiPo,6'), 'no header row'],
  [
    'cut short in a quote',
    `${HEADER}\nA,LiPo,6,,\n"B,LiPo`,
    'A quote on line 3 is never closed',
  ],
  ['a workbook', 'PK\x03\x04\x14\0\0\0\x08\0xl/workbook.xml', 'not a CSV'],
  ['a backup', '{"format":"stowvolt-backup"}', 'use "Restore backup"'],
  [
    'past the limit of packs',
    lines(HEADER, ...Array.from({ length: 901 }, (_, n) => `P${n},LiPo,6,,`)),
    'up to 900 packs',
  ],
  [
    'past the limit of rows',
    `Label\n${'A\n'.repeat(260_000)}`,
    'too many rows',
  ],
  ['not writable', lines(HEADER, 'A,LiPo,6,,'), "Couldn't save — try again"],
])(
  'a file that is %s is refused with its cause, and changes nothing',
  async (name, text, words) => {
    disk.failWrites(name === 'not writable');
    await expect(run(importCsv, text)).rejects.toMatchObject({
      message: expect.stringContaining(words),
    });
    expect(disk.snapshot()).toEqual({});
  },
);
