import { addPacks, deletePack, updatePack } from '../store/slices/packsSlice';
import useActions from './useActions';

const ACTIONS = {
  addPacks,
  updatePack,
  deletePack,
  retire: packId => updatePack({ packId, archived: true }),
  bringBack: packId => updatePack({ packId, archived: false }),
};

export default function usePackActions() {
  return useActions(ACTIONS);
}
