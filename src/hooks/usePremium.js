import { useSelector } from 'react-redux';
import { buyPremium, restorePremium } from '../store/slices/entitlementSlice';
import { Refusal } from '../utils/refusal';
import useActions from './useActions';
import useTask from './useTask';

const ACTIONS = { buyPremium, restorePremium };

const SETBACKS = {
  cancelled: 'Purchase cancelled. You were not charged.',
  offline: 'Purchase needs a connection',
  error: "The store couldn't finish that — try again",
  none: 'No purchase to restore',
  unavailable: "Purchases aren't available in this build",
};

/** @param {{purchased?: Function, cancelled?: Function}} [handlers] */
export default function usePremium(handlers = {}) {
  const isPremium = useSelector(state => state.entitlement.premium);
  const actions = useActions(ACTIONS);
  const { busy, problem, run } = useTask();

  const attempt = askStore => () =>
    run(async () => {
      const status = await askStore();
      if (status !== 'purchased' && !handlers[status]) {
        throw new Refusal(SETBACKS[status] ?? SETBACKS.error);
      }
      handlers[status]?.(SETBACKS[status]);
    });

  return {
    isPremium,
    busy,
    notice: busy
      ? { icon: 'timer-sand', message: 'Waiting for the store…' }
      : { message: problem },
    buy: attempt(actions.buyPremium),
    restore: attempt(actions.restorePremium),
  };
}
