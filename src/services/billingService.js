/**
 * What an app store's billing must offer. docs/phone.md says how to hand it in.
 *
 * @typedef {object} Billing
 * @property {(productId: string) => Promise<Result>} buy
 * @property {() => Promise<Result>} restore
 * @property {() => Promise<Result>} getEntitlement asks without showing anything
 *
 * @typedef {object} Result
 * @property {'purchased' | 'cancelled' | 'offline' | 'error' | 'none'} status
 *   'none' means that the store is certain that Premium is not owned
 * @property {string} [purchaseToken]
 */

const unavailable = async () => ({ status: 'unavailable' });

/** What a build answers when it is handed no Billing. It grants nothing. */
export const noBilling = {
  buy: unavailable,
  restore: unavailable,
  getEntitlement: unavailable,
};
