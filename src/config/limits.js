export const LIMITS = {
  labelLength: 24,
  noteLength: 200,
  cellCount: { min: 1, max: 14 },
  capacityMah: { min: 100, max: 50_000 },
  packsAtOnce: { min: 1, max: 50 },
  packs: 900,
  readingsPerPack: 5_000,
  readings: 250_000,
  // Android cannot read back a value much over 2 MB.
  storedValueBytes: 1_500_000,
  fileBytes: 128_000_000,
  // Android's cap. iOS allows 64.
  pendingAlerts: 50,
};

export const HOURS = {
  untilAlert: 48,
  untilRecheck: 30 * 24,
  freshForParallel: 24,
};
