import {
  exportCsv,
  importCsv,
  openBackup,
  openCsv,
  previewCsv,
  restoreBackup,
  saveBackup,
} from '../store/transfers';
import useActions from './useActions';

const ACTIONS = {
  saveBackup,
  openBackup,
  restoreBackup,
  exportCsv,
  openCsv,
  previewCsv,
  importCsv,
};

export default function useTransfers() {
  return useActions(ACTIONS);
}
