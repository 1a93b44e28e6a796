import { flagsFor } from '../../src/utils/advice';
import { alertTimeOf } from '../../src/utils/alertPlan';
import { describeAge, formatMoment } from '../../src/utils/time';
import { HOUR, hoursIn, START } from '../support/builders';

test.each([
  [-5, 'Just now', 'just now'],
  [1 / 60, '1 min ago', '1 minute ago'],
  [47.9, '47 h ago', '47 hours ago'],
  [51, '2 d ago', '2 days ago'],
  [24 * 43, '6 wk ago', '6 weeks ago'],
  [24 * 800, '2 yr ago', '2 years ago'],
])('%d hours is "%s"', (hours, short, spoken) => {
  expect(describeAge(hoursIn(0), START + hours * HOUR)).toEqual({
    short,
    spoken,
  });
});

test('48 hours is elapsed time, across a change to summer time too', () => {
  expect(alertTimeOf({ chargedSince: '2027-03-27T12:00:00.000Z' })).toBe(
    Date.parse('2027-03-29T12:00:00Z'),
  );
});

test('a moment is shown in local time, with its year if that is not this one', () => {
  expect(formatMoment('2027-01-05T14:20:00Z', START)).toBe('5 Jan, 15:20');
  expect(formatMoment('2026-07-05T14:20:00Z', START)).toBe('5 Jul 2026, 16:20');
});

test.each([
  [true, 47.99, []],
  [true, 48, ['Over 48 h']],
  [true, 720, ['Over 48 h']],
  [false, 719.99, []],
  [false, 720, ['Recheck']],
])('a tile (red: %s) after %d hours has the flags %j', (red, hours, flags) => {
  const latest = { log: { loggedAt: hoursIn(0) } };
  expect(flagsFor(latest, red && hoursIn(0), START + hours * HOUR)).toEqual(
    flags,
  );
});
