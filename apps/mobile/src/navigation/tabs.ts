import type { IconName } from '@/components/icon';

/** In display order. `name` is both the route name and the translation key. */
export const TABS = [
  { name: 'invoices', icon: 'receipt-outline', activeIcon: 'receipt' },
  { name: 'folders', icon: 'folder-outline', activeIcon: 'folder' },
  { name: 'reimbursements', icon: 'wallet-outline', activeIcon: 'wallet' },
  { name: 'settings', icon: 'settings-outline', activeIcon: 'settings' },
] as const;

export interface TabItem {
  label: string;
  icon: IconName;
  isActive: boolean;
  onPress: () => void;
}
