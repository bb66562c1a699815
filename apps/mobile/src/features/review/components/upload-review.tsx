import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { RowLabel } from '@/components/row-label';
import { ScrollContent } from '@/components/scroll-content';
import { UploadProgressBar } from '@/features/uploads/components/upload-progress-bar';
import { useUploadActions } from '@/features/uploads/hooks/use-upload-actions';
import { useUploadDescription } from '@/features/uploads/hooks/use-upload-description';
import { useTranslations } from '@/i18n';
import { SPACING, useTheme } from '@/theme';

import { FieldsSkeleton } from './form/fields-skeleton';
import { UploadPreview } from './preview/upload-preview';
import { ReviewFooter } from './review-footer';
import { ReviewHeader } from './review-header';
import { ReviewLayout } from './review-layout';
import { reviewTranslations } from '../translations';

import type { ReviewBatch } from '../hooks/use-review-batch';
import type { UploadItem } from '@/features/uploads/upload-item';
import type { ReactNode } from 'react';

interface UploadReviewProps {
  item: UploadItem;
  batch: ReviewBatch | undefined;
}

/** The step of a file that is still in the queue or was rejected. */
export function UploadReview({ item, batch }: UploadReviewProps): ReactNode {
  const t = useTranslations(reviewTranslations);
  const { colors } = useTheme();
  const { label, tone, icon } = useUploadDescription(item);
  const { recoveryAction, removeAction } = useUploadActions(item);
  const { state } = item;
  const hasFailed = state.status === 'failed';

  return (
    <ReviewLayout preview={<UploadPreview item={item} />}>
      <ReviewHeader
        title={t('draftTitle')}
        batch={batch}
        menuItems={[{ ...removeAction, icon: 'trash-outline', isDestructive: true }]}
      />
      {hasFailed ? (
        <ScrollContent>
          <Banner tone={tone} icon={icon} message={label} />
          {recoveryAction && <Button {...recoveryAction} />}
          <Button variant="outlined" {...removeAction} />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <Card aria-live="polite">
            <View style={styles.status}>
              {tone === 'accent' ? (
                <ActivityIndicator aria-hidden color={colors.accent} />
              ) : (
                <Icon name={icon} color={colors[tone]} />
              )}
              <RowLabel label={`${label}…`} description={t('batch.queueHint')} />
            </View>
            {state.status === 'uploading' && <UploadProgressBar progress={state.progress} />}
          </Card>
          <FieldsSkeleton />
        </ScrollContent>
      )}
      {(batch || !hasFailed) && <ReviewFooter batch={batch} onSkip={() => batch?.advanceStep()} />}
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
