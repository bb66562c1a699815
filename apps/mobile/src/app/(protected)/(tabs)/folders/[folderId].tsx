import { useLocalSearchParams } from 'expo-router';

import { UNFILED_ROUTE_ID } from '@/features/folders/folder-routes';
import { FolderScreen } from '@/features/folders/screens/folder-screen';

import type { ReactNode } from 'react';

export default function FolderRoute(): ReactNode {
  const { folderId } = useLocalSearchParams<{ folderId: string }>();
  return <FolderScreen folderId={folderId === UNFILED_ROUTE_ID ? null : folderId} />;
}
