import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { ScrollContent } from '@/components/scroll-content';
import { StackHeader } from '@/components/stack-header';
import { showErrorToast } from '@/components/toast';
import { commonTranslations, useTranslations } from '@/i18n';
import { useOfflineReason } from '@/services/use-offline-reason';

import { DetailsFields } from './details-fields';
import { useDetailsForm } from '../hooks/use-details-form';
import { useSaveAndClose } from '../hooks/use-save-and-close';
import { reimbursementTranslations } from '../translations';

import type { Reimbursement } from '@shipiao/domain';
import type { ReactNode } from 'react';

export function DetailsEditor({ reimbursement }: { reimbursement: Reimbursement }): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const tCommon = useTranslations(commonTranslations);
  const offlineReason = useOfflineReason();
  const form = useDetailsForm(reimbursement);
  const { isDirty } = useFormState({ control: form.control });
  const saveAndClose = useSaveAndClose(reimbursement, isDirty);

  return (
    <>
      <StackHeader title={t('editDetails')} isModal />
      <ScrollContent>
        <DetailsFields form={form} />
      </ScrollContent>
      <Footer note={offlineReason}>
        <Button
          label={tCommon('save')}
          size="large"
          disabled={Boolean(offlineReason)}
          onPress={form.handleSubmit((details) => saveAndClose(details).catch(showErrorToast))}
          style={styles.button}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
