import { reimbursementEndpoints, type Reimbursement } from '@shipiao/domain';
import { useMutation } from '@tanstack/react-query';

import { SettingsGroup } from '@/components/settings-group';
import { SettingsRow } from '@/components/settings-row';
import { showErrorToast } from '@/components/toast';
import { useInvoiceOutputActions } from '@/features/export/hooks/use-invoice-output-actions';
import { useServerFiles } from '@/features/sync/hooks/use-server-files';
import { useTranslations } from '@/i18n';
import { useApi } from '@/providers/session-context';
import { useIsOnline } from '@/services/connectivity';

import { useReimbursementInvoices } from '../hooks/use-reimbursement-invoices';
import { reimbursementTranslations } from '../translations';

import type { PdfOpener } from '../hooks/use-open-pdf';
import type { ReactNode } from 'react';

interface OutputRowsProps {
  reimbursement: Reimbursement;
  pdfOpener: PdfOpener;
}

export function OutputRows({
  reimbursement: { id, invoiceCount },
  pdfOpener,
}: OutputRowsProps): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const api = useApi();
  const isDisabled = !useIsOnline() || invoiceCount === 0;
  const members = useReimbursementInvoices(id);
  const { printInvoices } = useInvoiceOutputActions();
  const { shareFile } = useServerFiles();
  const spreadsheetExport = useMutation({
    async mutationFn() {
      const file = await api.request(reimbursementEndpoints.exportSpreadsheet, { params: { id } });
      await shareFile(file.key, file.fileName);
    },
    onError: showErrorToast,
  });

  return (
    <SettingsGroup>
      <SettingsRow
        icon="print-outline"
        label={t('print')}
        description={t('printDescription')}
        disabled={isDisabled}
        isBusy={pdfOpener.isGenerating}
        onPress={pdfOpener.openPdf}
      />
      <SettingsRow
        icon="receipt-outline"
        label={t('printInvoices')}
        description={t('printInvoicesDescription')}
        disabled={isDisabled}
        onPress={() => printInvoices(members)}
      />
      <SettingsRow
        icon="grid-outline"
        label={t('exportExcel')}
        description={t('exportExcelDescription')}
        disabled={isDisabled}
        isBusy={spreadsheetExport.isPending}
        onPress={spreadsheetExport.mutate}
      />
    </SettingsGroup>
  );
}
