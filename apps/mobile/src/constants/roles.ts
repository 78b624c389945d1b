import { type Role, ROLES } from '@ar-clothing/contract';

export const ROLE_LABELS: Record<Role, string> = {
  customer: 'Customer',
  retailer: 'Retailer',
  partner: 'Delivery partner',
};

export const ROLE_HINTS: Record<Role, string> = {
  customer: 'Shop, try clothes on and follow your orders.',
  retailer: 'Sell your clothes. We approve new shops before they open.',
  partner: 'Deliver parcels. We approve new partners before they start.',
};

export const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));
