export const PREMIUM_PRODUCT_ID = 'stowvolt_premium';

export const PERMISSION = {
  UNKNOWN: 'UNKNOWN',
  GRANTED: 'GRANTED',
  DENIED: 'DENIED',
};
