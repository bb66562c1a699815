import { ScrollContent } from '@/components/scroll-content';
import { Skeleton } from '@/components/skeleton';
import { StackHeader } from '@/components/stack-header';
import { useTranslations } from '@/i18n';

import { FieldsSkeleton } from './form/fields-skeleton';
import { ReviewLayout } from './review-layout';
import { reviewTranslations } from '../translations';

import type { ReactNode } from 'react';

export function ReviewSkeleton(): ReactNode {
  const t = useTranslations(reviewTranslations);
  return (
    <ReviewLayout preview={<Skeleton height="100%" />}>
      <StackHeader isModal title={t('draftTitle')} />
      <ScrollContent>
        <FieldsSkeleton />
      </ScrollContent>
    </ReviewLayout>
  );
}
