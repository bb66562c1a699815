import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { DataBoundary } from '@/components/data-boundary';
import { IconButton } from '@/components/icon-button';
import { StackHeader } from '@/components/stack-header';
import { InvoiceList } from '@/features/invoices/components/invoice-list';
import { sortInvoices } from '@/features/invoices/model/invoice-sections';
import { useInvoices } from '@/features/sync/hooks/use-invoices';
import { commonTranslations, useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';

import { NextStepFooter } from './next-step-footer';
import { OutputRows } from './output-rows';
import { ReimbursementMenu } from './reimbursement-menu';
import { ReimbursementOverview } from './reimbursement-overview';
import { useOpenPdf } from '../hooks/use-open-pdf';
import { useReimbursementInvoices } from '../hooks/use-reimbursement-invoices';
import { reimbursementTranslations } from '../translations';

import type { Reimbursement } from '@shipiao/domain';

export function ReimbursementDetail({
  reimbursement,
}: {
  reimbursement: Reimbursement;
}): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const tCommon = useTranslations(commonTranslations);
  const isOnline = useIsOnline();
  const invoiceLoadState = useInvoices();
  const members = useReimbursementInvoices(reimbursement.id);
  const pdfOpener = useOpenPdf(reimbursement);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isEditable = reimbursement.state !== 'paid';

  const listHeader = (
    <>
      <ReimbursementOverview reimbursement={reimbursement} />
      <OutputRows reimbursement={reimbursement} pdfOpener={pdfOpener} />
      {isEditable && (
        <Button
          label={t('editInvoices')}
          variant="outlined"
          disabled={!isOnline}
          onPress={() =>
            router.navigate(`/edit-reimbursement/${reimbursement.id}?section=invoices`)
          }
        />
      )}
    </>
  );

  return (
    <>
      <StackHeader
        title={reimbursement.title}
        right={
          isEditable && (
            <IconButton
              icon="ellipsis-horizontal"
              label={tCommon('more')}
              onPress={() => setIsMenuVisible(true)}
            />
          )
        }
      />
      <DataBoundary loadState={invoiceLoadState} hasData>
        <InvoiceList invoices={sortInvoices(members)} header={listHeader} />
      </DataBoundary>
      <NextStepFooter reimbursement={reimbursement} pdfOpener={pdfOpener} />
      <ReimbursementMenu
        reimbursement={reimbursement}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
