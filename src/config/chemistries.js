// Every voltage here is in centivolts per cell. Band ends are inclusive.

export const VALID_CELL = { min: 250, max: 440 };

export const CHEMISTRIES = {
  LIPO: {
    name: 'LiPo',
    nominals: [370],
    deepLowBelow: 330,
    storageMin: 375,
    storageTarget: 380,
    storageMax: 390,
    chargedFrom: 410,
    full: 420,
    overchargedAbove: 425,
  },
  LIHV: {
    name: 'LiHV',
    nominals: [380],
    deepLowBelow: 330,
    storageMin: 380,
    storageTarget: 385,
    storageMax: 395,
    chargedFrom: 425,
    full: 435,
    overchargedAbove: VALID_CELL.max,
  },
  LIION: {
    name: 'Li-ion',
    nominals: [360, 370],
    deepLowBelow: 300,
    storageMin: 355,
    storageTarget: 365,
    storageMax: 375,
    chargedFrom: 405,
    full: 420,
    overchargedAbove: 425,
  },
};

export const CHEMISTRY_OPTIONS = Object.entries(CHEMISTRIES).map(
  ([value, { name }]) => ({ value, label: name }),
);

export const BALANCED_SPREAD = 5;
export const PARALLEL_SPREAD = 10;
