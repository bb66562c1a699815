import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { commonTranslations, defineTranslations, useTranslations } from '@/i18n';

import { TEST_IDENTITY_TOKENS } from '../test-accounts';

import type { AppleCredential } from '@/services/app-services';
import type { ReactElement } from 'react';

const testSignInTranslations = defineTranslations('testSignIn', {
  en: { title: 'Choose a test login', demo: 'Demo account', empty: 'Empty account' },
  zh: { title: '选择测试账号', demo: '演示账号', empty: '空白账号' },
});

interface PromptState {
  resolvePrompt: ((identityToken: string | null) => void) | null;
}

const usePromptStore = create<PromptState>(() => ({ resolvePrompt: null }));

/** Replaces Apple's sign-in page with `TestAccountDialog`. Returns null if it is canceled. */
export async function requestTestCredential(): Promise<AppleCredential | null> {
  const identityToken = await new Promise<string | null>((resolvePrompt) => {
    usePromptStore.setState({ resolvePrompt });
  });
  usePromptStore.setState({ resolvePrompt: null });
  return identityToken === null ? null : { identityToken, nonce: randomUUID() };
}

export function TestAccountDialog(): ReactElement | null {
  const t = useTranslations(testSignInTranslations);
  const tCommon = useTranslations(commonTranslations);
  const resolvePrompt = usePromptStore((state) => state.resolvePrompt);
  if (resolvePrompt === null) return null;

  return (
    <Dialog
      isVisible
      title={t('title')}
      onClose={() => resolvePrompt(null)}
      actions={
        <Button variant="text" label={tCommon('cancel')} onPress={() => resolvePrompt(null)} />
      }
    >
      <Button label={t('demo')} onPress={() => resolvePrompt(TEST_IDENTITY_TOKENS.demo)} />
      <Button
        variant="outlined"
        label={t('empty')}
        onPress={() => resolvePrompt(TEST_IDENTITY_TOKENS.empty)}
      />
    </Dialog>
  );
}
