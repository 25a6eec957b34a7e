export const store = {
  title: 'Store',
  product: 'Cortado without ads',
  terms: 'One payment, no subscription.',
  benefits: {
    noBanner: 'No banner on Projects or JShell',
    restorable: 'Restore it on any phone you sign in to',
  },
  buy: 'Buy',
  restore: 'Restore',
  removeAds: 'Remove ads',
  purchased: 'Purchased',
  paid: { title: 'Ads are removed', message: 'Thank you for supporting Cortado.' },
  pending: { title: 'Payment pending', message: 'Ads stay until the store confirms your payment.' },
  refunded: {
    title: 'Purchase refunded',
    message: 'Ads are back on. You can buy again at any time.',
  },
  ad: { badge: 'Ad', message: 'Ads keep Cortado free' },
  errors: {
    PURCHASE_REFUSED: 'The store refused the payment. Check your payment method and try again.',
    STORE_UNREACHABLE:
      'The store cannot be reached right now. Nothing was charged. Try again later.',
    NOTHING_TO_RESTORE: 'There is no purchase to restore on this account.',
  },
};
