const TOKEN_KEY = 'stand-in-purchase';

/**
 * An app store that charges nothing.
 * @param {{getItem, setItem, removeItem}} ledger keeps the purchase across launches
 */
export default function createBillingStandIn(ledger, { delayMs = 400 } = {}) {
  let outcome = 'purchased';

  const wait = () => new Promise(resolve => setTimeout(resolve, delayMs));

  async function getEntitlement() {
    if (outcome === 'offline' || outcome === 'error') {
      return { status: outcome };
    }
    const purchaseToken = await ledger.getItem(TOKEN_KEY);
    return purchaseToken
      ? { status: 'purchased', purchaseToken }
      : { status: 'none' };
  }

  return {
    async buy(productId) {
      await wait();
      if (outcome !== 'purchased') {
        return { status: outcome };
      }
      await ledger.setItem(TOKEN_KEY, `stand-in:${productId}`);
      return getEntitlement();
    },
    restore: () => wait().then(getEntitlement),
    getEntitlement,

    setOutcome(status) {
      outcome = status;
    },
    refund: () => ledger.removeItem(TOKEN_KEY),
  };
}
