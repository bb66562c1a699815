import { formatMoney } from '@shipiao/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { TotalFigure } from '@/components/total-figure';
import { Touchable } from '@/components/touchable';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { openFolder } from '../folder-routes';
import { useContentsLabel } from '../hooks/use-contents-label';
import { folderTranslations } from '../translations';

import type { FolderContents } from '../model/folder-summary';
import type { ReactNode } from 'react';

export function UnfiledCard({ contents }: { contents: FolderContents }): ReactNode {
  const t = useTranslations(folderTranslations);
  const contentsLabel = useContentsLabel(contents);
  const isEmpty = contents.invoices.length === 0;
  const amount = formatMoney(contents.totals.totalAmount);
  const footnote = isEmpty ? t('allFiled') : contentsLabel;

  return (
    <Card isRaised style={styles.card}>
      <Touchable
        aria-label={`${t('unfiled')}, ${footnote}, ${amount}`}
        onPress={() => openFolder(null)}
        hitSlop={SPACING.lg}
        style={styles.figure}
      >
        <TotalFigure
          icon="file-tray-outline"
          label={t('unfiled')}
          amount={amount}
          footnote={footnote}
        />
      </Touchable>
      {!isEmpty && (
        <Button
          variant="tinted"
          label={t('sortNow')}
          onPress={() => router.navigate('/folders/sort')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  figure: { flexGrow: 1, flexShrink: 1 },
});
