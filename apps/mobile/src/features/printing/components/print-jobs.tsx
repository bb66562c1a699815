import { MAX_PRINT_INVOICE_COUNT } from '@shipiao/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { SegmentedControl } from '@/components/segmented-control';
import { useTranslations } from '@/i18n';
import { CONTENT_COLUMN, SPACING } from '@/theme';

import { PrintJobPreview } from './print-job-preview';
import { printingTranslations } from '../translations';

/** Returns one option per print job. Its value is the index of the job's first invoice. */
function createJobOptions(invoiceCount: number): { value: number; label: string }[] {
  return Array.from({ length: Math.ceil(invoiceCount / MAX_PRINT_INVOICE_COUNT) }, (_, index) => {
    const start = index * MAX_PRINT_INVOICE_COUNT;
    const end = Math.min(start + MAX_PRINT_INVOICE_COUNT, invoiceCount);
    return { value: start, label: end === start + 1 ? `${end}` : `${start + 1}–${end}` };
  });
}

/** Previews `invoiceIds` as one print job, or as several if they exceed the limit of a job. */
export function PrintJobs({ invoiceIds }: { invoiceIds: string[] }): ReactNode {
  const t = useTranslations(printingTranslations);
  const [startIndex, setStartIndex] = useState(0);
  const options = createJobOptions(invoiceIds.length);
  const splitNotice = t('splitNotice', {
    maxCount: MAX_PRINT_INVOICE_COUNT,
    invoiceCount: invoiceIds.length,
    jobCount: options.length,
  });

  return (
    <>
      {options.length > 1 && (
        <View style={styles.header}>
          <Banner tone="info" icon="information-circle" message={splitNotice} />
          <SegmentedControl
            label={t('parts')}
            options={options}
            value={startIndex}
            onChange={setStartIndex}
          />
        </View>
      )}
      <PrintJobPreview
        invoiceIds={invoiceIds.slice(startIndex, startIndex + MAX_PRINT_INVOICE_COUNT)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
