import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { showErrorToast } from '@/components/toast';
import { getTranslator } from '@/i18n';

import { useReimbursementMutations } from './use-reimbursement-mutations';
import { reimbursementTranslations } from '../translations';

import type { Reimbursement } from '@shipiao/domain';

export interface PdfOpener {
  /** Opens the preview. A draft is generated first. */
  openPdf: () => void;
  isGenerating: boolean;
}

function openPreview({ pdfFileKey }: Reimbursement): void {
  const title = getTranslator(reimbursementTranslations)('detailTitle');
  router.navigate({ pathname: '/document-preview', params: { fileKey: pdfFileKey, title } });
}

export function useOpenPdf(reimbursement: Reimbursement): PdfOpener {
  const { generatePdf } = useReimbursementMutations();
  const { mutate, isPending } = useMutation({ mutationFn: generatePdf, onError: showErrorToast });

  return {
    isGenerating: isPending,
    openPdf() {
      if (reimbursement.pdfFileKey !== null) openPreview(reimbursement);
      // A callback passed to mutate is skipped if the user has left the screen by then.
      else mutate(reimbursement.id, { onSuccess: openPreview });
    },
  };
}
