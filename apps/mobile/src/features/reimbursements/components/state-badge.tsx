import { Badge, type BadgeProps } from '@/components/badge';
import { useTranslations } from '@/i18n';

import { reimbursementTranslations } from '../translations';

import type { ReimbursementState } from '@shipiao/domain';
import type { ReactNode } from 'react';

const STATE_APPEARANCES: Record<ReimbursementState, Pick<BadgeProps, 'tone' | 'icon'>> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  generated: { tone: 'accent', icon: 'document-text' },
  submitted: { tone: 'warning', icon: 'paper-plane' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
};

export function StateBadge({ state }: { state: ReimbursementState }): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  return <Badge label={t(`states.${state}`)} {...STATE_APPEARANCES[state]} />;
}
