import { Icon } from '@/components/icon';
import { RowLabel } from '@/components/row-label';
import { UploadThumbnail } from '@/features/uploads/components/upload-thumbnail';
import { useUploadDescription } from '@/features/uploads/hooks/use-upload-description';
import { useTheme } from '@/theme';

import type { UploadItem } from '@/features/uploads/upload-item';
import type { ReactNode } from 'react';

export function UploadStepSummary({ item }: { item: UploadItem }): ReactNode {
  const { colors } = useTheme();
  const { title, label, icon, tone } = useUploadDescription(item);
  return (
    <>
      <UploadThumbnail item={item} />
      <RowLabel label={title} description={label} />
      <Icon name={icon} color={colors[tone]} />
    </>
  );
}
