import { useLocalSearchParams } from 'expo-router';

import { CaptureScreen } from '@/features/capture/screens/capture-screen';

import type { ReactElement } from 'react';

export default function CaptureRoute(): ReactElement {
  const { folderId = null } = useLocalSearchParams<{ folderId?: string }>();
  return <CaptureScreen folderId={folderId} />;
}
