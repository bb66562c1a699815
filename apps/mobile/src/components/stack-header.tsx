import { Stack } from 'expo-router';

import { commonTranslations, useTranslations } from '@/i18n';
import { goBack } from '@/navigation/go-back';

import { IconButton } from './icon-button';

import type { ReactNode } from 'react';

interface StackHeaderProps {
  title: string;
  /** Shows a Close button instead of Back. */
  isModal?: boolean;
  onBack?: () => void;
  /** Replaces the Back or Close button. */
  left?: ReactNode;
  right?: ReactNode;
  titleView?: ReactNode;
}

/** Configures the native header of the screen that renders it. */
export function StackHeader({
  title,
  isModal,
  onBack = goBack,
  left,
  right,
  titleView,
}: StackHeaderProps): ReactNode {
  const t = useTranslations(commonTranslations);
  const backButton = isModal ? (
    <IconButton icon="close" label={t('close')} onPress={onBack} />
  ) : (
    <IconButton icon="arrow-back" label={t('back')} onPress={onBack} />
  );

  return (
    <Stack.Screen
      options={{
        title,
        headerTitle: titleView ? () => titleView : undefined,
        headerLeft: () => left ?? backButton,
        headerRight: right ? () => right : undefined,
      }}
    />
  );
}
