import { StyleSheet, View } from 'react-native';

import { GroupHeading } from '@/components/group-heading';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { ReimbursementCard } from './reimbursement-card';
import { useReimbursements } from '../hooks/use-reimbursements';
import { reimbursementTranslations } from '../translations';

import type { Reimbursement } from '@shipiao/domain';
import type { ReactNode } from 'react';

interface ExistingReimbursementsProps {
  disabled: boolean;
  onPress: (reimbursement: Reimbursement) => void;
}

/** Lists the reimbursements that invoices can still be added to. */
export function ExistingReimbursements(cardProps: ExistingReimbursementsProps): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const unpaidItems = useReimbursements().reimbursements.filter(({ state }) => state !== 'paid');
  if (unpaidItems.length === 0) return null;

  return (
    <View style={styles.group}>
      <GroupHeading title={t('selection.addToExisting')} />
      {unpaidItems.map((item) => (
        <ReimbursementCard key={item.id} reimbursement={item} {...cardProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm, marginTop: SPACING.sm } });
