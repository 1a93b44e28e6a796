import { useSelector } from 'react-redux';
import {
  selectParallelPlan,
  selectRetiredPacks,
  selectTakenLabels,
  selectTotals,
} from '../store/selectors';

export const useRetiredPacks = () => useSelector(selectRetiredPacks);
export const useTakenLabels = () => useSelector(selectTakenLabels);
export const useFleetTotals = () => useSelector(selectTotals);
export const useParallelPlan = () => useSelector(selectParallelPlan);
