import { shallowEqual, useSelector } from 'react-redux';
import { selectNow } from '../store/selectors';
import { flagsFor } from '../utils/advice';
import { describeAge } from '../utils/time';
import usePack from './usePack';

// Selects words rather than the time, so a tick redraws only tiles that change.
export default function useTile(packId) {
  const { pack, latest, chargedSince } = usePack(packId);
  const age = useSelector(
    state => latest && describeAge(latest.log.loggedAt, selectNow(state)),
    shallowEqual,
  );
  const flags = useSelector(
    state => flagsFor(latest, chargedSince, selectNow(state)),
    shallowEqual,
  );
  return { pack, latest, age, flags };
}
