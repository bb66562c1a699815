import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/features/import/screens/import-screen';

import type { ReactNode } from 'react';

export default function ImportRoute(): ReactNode {
  const { folderId = null } = useLocalSearchParams<{ folderId?: string }>();
  return <ImportScreen folderId={folderId} />;
}
