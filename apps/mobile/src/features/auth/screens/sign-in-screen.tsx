import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner } from '@/components/banner';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useUploadQueueStore } from '@/features/uploads/upload-queue-store';
import { commonTranslations, useErrorMessages, useTranslations } from '@/i18n';
import { ApiError } from '@/services/api/api-error';
import { useSessionStore } from '@/stores/session-store';
import { SPACING } from '@/theme';

import { AppleButton } from '../components/apple-button';
import { SignInIllustration } from '../components/sign-in-illustration';
import { useSignIn } from '../hooks/use-sign-in';
import { authTranslations } from '../translations';

import type { ReactNode } from 'react';

export function SignInScreen(): ReactNode {
  const t = useTranslations(authTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { getErrorMessage } = useErrorMessages();
  const { signIn, isPending, error } = useSignIn();
  const isExpired = useSessionStore((state) => state.isExpired);
  const sharedFileCount = useUploadQueueStore(
    ({ items }) => items.filter((item) => item.userId === null).length,
  );

  return (
    <Screen>
      <SafeAreaView style={styles.safeArea}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.upperSpacer} />
          <SignInIllustration />
          <View style={styles.heading}>
            <Text role="heading" variant="display" align="center">
              {tCommon('appName')}
            </Text>
            <Text color="textSecondary" align="center">
              {t('tagline')}
            </Text>
          </View>
          <View style={styles.actions}>
            {sharedFileCount > 0 && (
              <Banner
                tone="accent"
                icon="document-attach-outline"
                message={t('waitingFiles', { count: sharedFileCount })}
              />
            )}
            {isExpired && !error && (
              <Banner tone="neutral" icon="time-outline" message={t('sessionExpired')} />
            )}
            {error && (
              <Banner
                tone="danger"
                icon="alert-circle"
                message={error instanceof ApiError ? getErrorMessage(error) : t('appleFailed')}
                action={{ label: tCommon('retry'), onPress: signIn }}
              />
            )}
            <AppleButton isBusy={isPending} onPress={signIn} />
          </View>
        </ScrollView>
      </SafeAreaView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  content: { flexGrow: 1, width: '100%', maxWidth: 400, alignSelf: 'center', padding: SPACING.xl },
  upperSpacer: { flexGrow: 2 },
  heading: { gap: SPACING.sm, marginVertical: SPACING.xxxl },
  actions: { flexGrow: 2, minHeight: 160, justifyContent: 'flex-end', gap: SPACING.md },
});
