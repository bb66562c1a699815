import { Badge } from '@/components/badge';
import { useTranslations } from '@/i18n';

import { STATE_APPEARANCES } from '../state-appearances';
import { reimbursementTranslations } from '../translations';

import type { ReimbursementState } from '@shipiao/domain';
import type { ReactNode } from 'react';

export function StateBadge({ state }: { state: ReimbursementState }): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  return <Badge label={t(`states.${state}`)} {...STATE_APPEARANCES[state]} />;
}
