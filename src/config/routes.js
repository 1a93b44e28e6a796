export const ROUTES = {
  dashboard: 'Dashboard',
  quickLog: 'QuickLog',
  logRound: 'LogRound',
  cellCheck: 'CellCheck',
  packDetail: 'PackDetail',
  packEditor: 'PackEditor',
  retiredPacks: 'RetiredPacks',
  parallel: 'Parallel',
  settings: 'Settings',
  paywall: 'Paywall',
  records: 'Records',
};
