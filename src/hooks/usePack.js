import { useSelector } from 'react-redux';

// A deleted pack's screens are still drawn while they slide away.
const sameOrDeleted = (previous, next) => !next || previous === next;

export default function usePack(packId) {
  return {
    pack: useSelector(state => state.packs[packId], sameOrDeleted),
    latest: useSelector(state => state.latestLogs[packId]),
    chargedSince: useSelector(state => state.timers[packId]?.chargedSince),
  };
}
