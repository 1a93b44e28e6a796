import { useSelector } from 'react-redux';
import { selectNow } from '../store/selectors';

export default function useNow() {
  return useSelector(selectNow);
}
