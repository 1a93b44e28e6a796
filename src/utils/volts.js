// Voltages are integer centivolts everywhere but in stored records and on
// screen. Floats give wrong advice: 24.57 V over 6 cells is 4.10 and charged,
// but toFixed makes it 4.09.

export const toCentivolts = volts => Math.round(volts * 100);

export const toVolts = centivolts => centivolts / 100;

export const perCellOf = (total, cellCount) =>
  Math.floor((2 * total + cellCount) / (2 * cellCount));

export const formatVolts = volts => volts.toFixed(2);

export const formatCentivolts = centivolts => formatVolts(toVolts(centivolts));

export const formatRange = (min, max) =>
  `${formatCentivolts(min)}–${formatCentivolts(max)}`;
