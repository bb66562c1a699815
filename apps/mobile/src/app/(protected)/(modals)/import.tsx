import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/features/import/screens/import-screen';

import type { ReactElement } from 'react';

export default function ImportRoute(): ReactElement {
  const { folderId = null } = useLocalSearchParams<{ folderId?: string }>();
  return <ImportScreen folderId={folderId} />;
}
