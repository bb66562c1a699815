import { EXPORT_CONTENTS, selectExportInvoices } from '@shipiao/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { DataBoundary } from '@/components/data-boundary';
import { EmptyState } from '@/components/empty-state';
import { GroupHeading } from '@/components/group-heading';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { SettingsGroup } from '@/components/settings-group';
import { SettingsRow } from '@/components/settings-row';
import { StackHeader } from '@/components/stack-header';
import { DateRangePicker } from '@/features/invoices/components/date-range-picker';
import { getIds } from '@/features/invoices/model/collections';
import { useInvoices } from '@/features/sync/hooks/use-invoices';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { ContentPicker } from '../components/content-picker';
import { ExclusionSheet } from '../components/exclusion-sheet';
import { ExportFooter } from '../components/export-footer';
import { ScopeSheet } from '../components/scope-sheet';
import { ALL_INVOICES_SCOPE_ID, useExportScopes } from '../hooks/use-export-scopes';
import { useInvoiceSet } from '../invoice-set-store';
import { exportTranslations } from '../translations';

import type { DateRange } from '@/features/invoices/model/date-range';

interface ExportScreenProps {
  /** An ExportContent to preselect. Any other value is ignored. */
  initialContent?: string;
  invoiceSetId?: string;
}

export function ExportScreen({ initialContent, invoiceSetId }: ExportScreenProps): ReactNode {
  const t = useTranslations(exportTranslations);
  const { invoices, ...loadState } = useInvoices();
  const scopes = useExportScopes(useInvoiceSet(invoiceSetId));
  const [content, setContent] = useState(
    EXPORT_CONTENTS.find((option) => option === initialContent) ?? 'originals',
  );
  const [scopeId, setScopeId] = useState<string>();
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  const [openSheet, setOpenSheet] = useState<'scope' | 'exclusions' | null>(null);

  const scope = scopes.find(({ id }) => id === scopeId) ?? scopes[0];
  const request = {
    content,
    invoiceIds: scope.id === ALL_INVOICES_SCOPE_ID ? undefined : getIds(scope.invoices),
    from: dateRange?.from || undefined,
    to: dateRange?.to || undefined,
  };
  const { included, excluded } = selectExportInvoices(scope.invoices, request);
  const counts = { includedCount: included.length, excludedCount: excluded.length };
  const reasonsAction = { label: t('showReasons'), onPress: () => setOpenSheet('exclusions') };

  return (
    <Screen>
      <StackHeader title={t('title')} isModal />
      <DataBoundary
        loadState={loadState}
        hasData={invoices.length > 0}
        emptyState={
          <EmptyState icon="share-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      >
        <ScrollContent>
          <ContentPicker value={content} onChange={setContent} />
          <SettingsGroup title={t('invoiceSet')}>
            <SettingsRow
              icon={scope.icon}
              label={scope.label}
              onPress={() => setOpenSheet('scope')}
            />
          </SettingsGroup>
          <View style={styles.group}>
            <GroupHeading title={t('dateRange')} />
            <DateRangePicker value={dateRange} onChange={setDateRange} />
          </View>
          <Banner
            tone={included.length > 0 ? 'info' : 'warning'}
            icon="information-circle"
            message={t(excluded.length > 0 ? 'summary' : 'summaryWithoutExclusions', counts)}
            action={excluded.length > 0 ? reasonsAction : undefined}
          />
        </ScrollContent>
      </DataBoundary>
      {invoices.length > 0 && <ExportFooter request={request} {...counts} />}
      <ScopeSheet
        isVisible={openSheet === 'scope'}
        scopes={scopes}
        selectedId={scope.id}
        onSelect={setScopeId}
        onClose={() => setOpenSheet(null)}
      />
      <ExclusionSheet
        isVisible={openSheet === 'exclusions'}
        exclusions={excluded}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.xs } });
