import { readDate } from '../../src/utils/csv/dates';
import {
  readCapacity,
  readCellCount,
  readCellVoltages,
  readCentivolts,
  readChemistry,
} from '../../src/utils/csv/values';

function reads(name, reader, cases) {
  test.each(Object.entries(cases))(
    `the ${name} "%s" reads as %j`,
    (text, value) => {
      expect(reader(text)).toEqual(value);
    },
  );
}

reads('voltage', readCentivolts, {
  '25,20 V': 2520,
  '21,960': 2196,
  22.799999999: 2280,
  4.095: 410,
  23: 2300,
  '-3.8': null,
  '22.8.1': null,
});

reads('chemistry', readChemistry, {
  'Li-Po': 'LIPO',
  '6S LiPo': 'LIPO',
  'LiPo HV': 'LIHV',
  LI_ION: 'LIION',
  'Lithium-ion': 'LIION',
  LiFePO4: null,
  NiMH: null,
});

reads('cell count', readCellCount, {
  '6S (22.2V)': 6,
  '3S2P': 3,
  '4 cells': 4,
  '6.0': 6,
  '15S': null,
  22.2: null,
  '6 V': null,
});

reads('capacity', readCapacity, {
  '16,000 mAh': 16000,
  '1.300': 1300,
  '1 300': 1300,
  '1300.00': 1300,
  '850.000': 850,
  '1,3 Ah': 1300,
  99: null,
});

reads('list of cells', readCellVoltages, {
  '4.18;4.17': [418, 417],
  '4.18, 4.17': [418, 417],
  '4,18 V / 4,17 V': [418, 417],
  '4.18;low': null,
});

const utcOf = text => {
  const time = readDate(text, 'dayFirst');
  return time && new Date(time).toISOString().slice(0, 16);
};

reads('date', utcOf, {
  '2026-11-14T10:05:00Z': '2026-11-14T10:05',
  '2026-11-14 10:05:00-05:30': '2026-11-14T15:35',
  '2026/7/4 10:05': '2026-07-04T08:05',
  '14.11.2026 10:05': '2026-11-14T09:05',
  '3/4/26 12:30 AM': '2026-04-02T22:30',
  'Sat, Nov 14, 2026 1:05 pm': '2026-11-14T12:05',
  '14-Nov-26': '2026-11-13T23:00',
  46340.5: '2026-11-14T11:00',
  '31/02/2026': null,
  '2026-11-14 25:00': null,
  soon: null,
});
