import { type Invoice } from '@shipiao/domain';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { Badge } from '@/components/badge';
import { RowLabel } from '@/components/row-label';
import { TypeTile } from '@/features/invoices/components/type-tile';
import { useInvoiceDescription } from '@/features/invoices/hooks/use-invoice-description';
import { useCachedImage } from '@/features/sync/hooks/use-cached-image';
import { THUMBNAIL_STYLE } from '@/features/uploads/components/upload-thumbnail';
import { useTranslations } from '@/i18n';

import { getPreviewPagePath } from '../../model/invoice-files';
import { reviewTranslations } from '../../translations';

import type { ReactNode } from 'react';

export function InvoiceStepSummary({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTranslations(reviewTranslations);
  const { title, amount, status } = useInvoiceDescription(invoice);
  const { uri } = useCachedImage(getPreviewPagePath(invoice.id, 0));
  return (
    <>
      {uri ? (
        <Image source={{ uri }} cachePolicy="memory" style={THUMBNAIL_STYLE} />
      ) : (
        <TypeTile type={invoice.type} />
      )}
      <RowLabel label={amount} description={title} />
      <View>
        {invoice.status === 'saved' ? (
          <Badge tone="success" icon="checkmark" label={t('batch.savedMark')} />
        ) : (
          <Badge {...status} />
        )}
      </View>
    </>
  );
}
