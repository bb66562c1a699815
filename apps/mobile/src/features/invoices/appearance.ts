import type { IconName } from '@/components/icon';
import type { Hue, Tone } from '@/theme';
import type { InvoiceType, VerifyStatus } from '@shipiao/domain';

export const TYPE_APPEARANCE: Record<InvoiceType, { icon: IconName; hue: Hue }> = {
  vat_special: { icon: 'business', hue: 'blue' },
  vat_ordinary: { icon: 'receipt', hue: 'teal' },
  digital_special: { icon: 'ribbon', hue: 'violet' },
  digital_ordinary: { icon: 'qr-code', hue: 'pink' },
  taxi: { icon: 'car', hue: 'yellow' },
  train: { icon: 'train', hue: 'green' },
  air_itinerary: { icon: 'airplane', hue: 'orange' },
  other: { icon: 'document-text', hue: 'slate' },
};

interface BadgeAppearance {
  tone: Tone;
  icon: IconName;
  isSpinning?: boolean;
}

export const STATUS_APPEARANCE: Record<VerifyStatus, BadgeAppearance> = {
  unchecked: { tone: 'neutral', icon: 'ellipse-outline' },
  not_verifiable: { tone: 'neutral', icon: 'remove-circle-outline' },
  checking: { tone: 'accent', icon: 'sync', isSpinning: true },
  genuine: { tone: 'success', icon: 'shield-checkmark' },
  mismatch: { tone: 'warning', icon: 'alert-circle' },
  // The service failed, not the invoice, so this is never shown as danger.
  failed: { tone: 'warning', icon: 'refresh' },
  not_found: { tone: 'danger', icon: 'help-circle' },
  voided: { tone: 'danger', icon: 'ban' },
  red_reversed: { tone: 'danger', icon: 'arrow-undo' },
};

export const MARK_APPEARANCE = {
  new: { tone: 'accent', icon: 'mail-unread-outline' },
  duplicate: { tone: 'warning', icon: 'copy-outline' },
  claimed: { tone: 'info', icon: 'wallet-outline' },
  draft: { tone: 'warning', icon: 'create-outline' },
  red: { tone: 'danger', icon: 'remove-circle' },
} as const satisfies Record<string, BadgeAppearance>;

export const RISK_APPEARANCE: BadgeAppearance = { tone: 'danger', icon: 'warning' };
