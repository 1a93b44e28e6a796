import { useSelector } from 'react-redux';
import { changeSettings, eraseAllData } from '../store/slices/settingsSlice';
import useActions from './useActions';

const ACTIONS = { changeSettings, eraseAllData };

export default function useSettings() {
  const settings = useSelector(state => state.settings);
  return { ...settings, ...useActions(ACTIONS) };
}
