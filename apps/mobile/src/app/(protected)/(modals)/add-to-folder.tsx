import { useLocalSearchParams } from 'expo-router';

import { AddToFolderScreen } from '@/features/folders/screens/add-to-folder-screen';

import type { ReactNode } from 'react';

export default function AddToFolderRoute(): ReactNode {
  const { folderId } = useLocalSearchParams<{ folderId: string }>();
  return <AddToFolderScreen folderId={folderId} />;
}
