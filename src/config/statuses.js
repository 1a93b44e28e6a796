export const STATUS = {
  CHARGED: 'CHARGED',
  ABOVE_STORAGE: 'ABOVE_STORAGE',
  STORAGE: 'STORAGE',
  NEEDS_CHARGE: 'NEEDS_CHARGE',
  DEEP_LOW: 'DEEP_LOW',
};

export const ENTRY_MODE = {
  TOTAL: 'TOTAL',
  PER_CELL: 'PER_CELL',
  CELLS: 'CELLS',
  MARKED_FULL: 'MARKED_FULL',
  MARKED_STORED: 'MARKED_STORED',
};

export const MODE_NAMES = { TOTAL: 'Total', PER_CELL: 'Per cell' };

export const MODE_OPTIONS = Object.entries(MODE_NAMES).map(
  ([value, label]) => ({ value, label }),
);

export const MARK_NAMES = { MARKED_FULL: 'full', MARKED_STORED: 'stored' };

export const STATUS_ADVICE = {
  CHARGED: {
    name: 'Charged',
    action: 'Discharge to storage',
    tone: 'red',
    icon: 'fire',
  },
  ABOVE_STORAGE: {
    name: 'Above storage',
    action: 'Discharge slightly',
    tone: 'yellow',
    icon: 'arrow-down-bold',
  },
  STORAGE: {
    name: 'Storage',
    action: 'Safe to store',
    tone: 'green',
    icon: 'check-bold',
  },
  NEEDS_CHARGE: {
    name: 'Needs charge',
    action: 'Charge to storage',
    tone: 'yellow',
    icon: 'arrow-up-bold',
  },
  DEEP_LOW: {
    name: 'Deep low',
    action: 'Charge gently, inspect for swelling',
    tone: 'yellow',
    icon: 'alert',
  },
};

export const UNLOGGED_ADVICE = {
  action: 'Log a voltage',
  tone: 'grey',
  icon: 'dialpad',
};

export const UNBALANCED_ADVICE = {
  action: 'Check cells',
  tone: 'yellow',
  icon: 'scale-unbalanced',
};

export const DEAD_CELL_ADVICE = {
  action: 'Do not charge',
  tone: 'yellow',
  icon: 'alert-octagon',
};

// In the order that the Dashboard sorts them.
export const TONES = {
  red: { name: 'Charged', icon: 'fire' },
  yellow: { name: 'Needs attention', icon: 'swap-vertical-bold' },
  green: { name: 'In storage', icon: 'check-bold' },
  grey: { name: 'Not logged', icon: 'dialpad' },
};
