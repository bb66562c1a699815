import { Badge, type BadgeProps } from '@/components/badge';
import { useTranslations } from '@/i18n';

import { STATUS_APPEARANCE } from '../appearance';
import { invoiceTranslations } from '../translations';

import type { VerifyStatus } from '@shipiao/domain';
import type { ReactNode } from 'react';

interface StatusBadgeProps {
  status: VerifyStatus;
  size?: BadgeProps['size'];
}

export function StatusBadge({ status, size }: StatusBadgeProps): ReactNode {
  const t = useTranslations(invoiceTranslations);
  return <Badge {...STATUS_APPEARANCE[status]} label={t(`statuses.${status}`)} size={size} />;
}
