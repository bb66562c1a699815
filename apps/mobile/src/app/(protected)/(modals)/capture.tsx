import { useLocalSearchParams } from 'expo-router';

import { CaptureScreen } from '@/features/capture/screens/capture-screen';

import type { ReactNode } from 'react';

export default function CaptureRoute(): ReactNode {
  const { folderId = null } = useLocalSearchParams<{ folderId?: string }>();
  return <CaptureScreen folderId={folderId} />;
}
