// The spec's table, written again so that tests share nothing with the engine.
const TABLE = {
  LIPO: { deep: 330, low: 375, high: 390, charged: 410 },
  LIHV: { deep: 330, low: 380, high: 395, charged: 425 },
  LIION: { deep: 300, low: 355, high: 375, charged: 405 },
};

export const CHEMISTRY_NAMES = Object.keys(TABLE);

/** Long division, with a remainder of half or more rounding up. */
export function exactPerCell(total, cells) {
  const remainder = total % cells;
  return (total - remainder) / cells + (remainder * 2 >= cells ? 1 : 0);
}

export function expectedStatus(chemistry, perCell) {
  const { deep, low, high, charged } = TABLE[chemistry];
  const bands = [
    [250, deep - 1, 'DEEP_LOW'],
    [deep, low - 1, 'NEEDS_CHARGE'],
    [low, high, 'STORAGE'],
    [high + 1, charged - 1, 'ABOVE_STORAGE'],
    [charged, 440, 'CHARGED'],
  ];
  return bands.find(([from, to]) => perCell >= from && perCell <= to)?.[2];
}
