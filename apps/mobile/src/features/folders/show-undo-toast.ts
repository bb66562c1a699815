import { showToast } from '@/components/toast';
import { commonTranslations, getTranslator, translateError } from '@/i18n';

import { folderTranslations } from './translations';

import type { UndoableChange } from './folder-repository';

type ChangeType = 'move' | 'deletion';

function showFailureToast(key: `${ChangeType}.failed` | 'undoFailed', error: unknown): void {
  const message = getTranslator(folderTranslations)(key, { reason: translateError(error) });
  showToast({ message, tone: 'danger' });
}

/** Offers Undo immediately. If the server refuses the change, an error toast replaces it. */
export function showUndoToast(type: ChangeType, folderName: string, change: UndoableChange): void {
  const t = getTranslator(folderTranslations);
  showToast({
    message: t(`${type}.done`, { count: change.invoiceCount, name: folderName }),
    action: {
      label: getTranslator(commonTranslations)('undo'),
      onPress: () => change.undo().catch((error: unknown) => showFailureToast('undoFailed', error)),
    },
  });
  change.request.catch((error: unknown) => showFailureToast(`${type}.failed`, error));
}
