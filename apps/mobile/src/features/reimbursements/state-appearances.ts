import type { BadgeProps } from '@/components/badge';
import type { ReimbursementState } from '@shipiao/domain';

export const STATE_APPEARANCES: Record<ReimbursementState, Pick<BadgeProps, 'tone' | 'icon'>> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  generated: { tone: 'accent', icon: 'document-text' },
  submitted: { tone: 'warning', icon: 'paper-plane' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
};
