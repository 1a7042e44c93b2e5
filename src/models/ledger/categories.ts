import type { LedgerCategory } from '@domain/ledger';

/** Each category's Ionicons name and accent. */
export const CATEGORY_STYLES = {
  groceries: { icon: 'cart-outline', tone: 'green' },
  dining: { icon: 'restaurant-outline', tone: 'rose' },
  transport: { icon: 'bus-outline', tone: 'teal' },
  home: { icon: 'home-outline', tone: 'violet' },
  utilities: { icon: 'flash-outline', tone: 'amber' },
  health: { icon: 'medkit-outline', tone: 'rose' },
  education: { icon: 'school-outline', tone: 'blue' },
  shopping: { icon: 'bag-handle-outline', tone: 'blue' },
  leisure: { icon: 'ticket-outline', tone: 'amber' },
  travel: { icon: 'airplane-outline', tone: 'teal' },
  gifts: { icon: 'gift-outline', tone: 'violet' },
  other: { icon: 'pricetag-outline', tone: 'green' },
} as const satisfies Record<LedgerCategory, { icon: string; tone: string }>;
