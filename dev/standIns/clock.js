const OFFSET_KEY = 'stand-in-clock-offset';

/** @param {Storage} ledger keeps the offset across reloads */
export default function createClockStandIn(ledger) {
  let offset = Number(ledger.getItem(OFFSET_KEY));
  return {
    now: () => Date.now() + offset,
    advance(ms) {
      offset += ms;
      ledger.setItem(OFFSET_KEY, offset);
    },
  };
}
