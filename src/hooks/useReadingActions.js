import {
  addReading,
  deleteReading,
  editReading,
  markPacks,
  noteReading,
} from '../store/slices/latestLogsSlice';
import useActions from './useActions';

// An entry screen adds a reading, or corrects the one that it was opened on.
const saveReading = request =>
  (request.logId ? editReading : addReading)(request);

const ACTIONS = { saveReading, deleteReading, noteReading, markPacks };

export default function useReadingActions() {
  return useActions(ACTIONS);
}
