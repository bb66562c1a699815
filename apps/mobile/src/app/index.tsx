import { Redirect } from 'expo-router';

import { useSessionStore } from '@/stores/session-store';

import type { ReactNode } from 'react';

export default function IndexRoute(): ReactNode {
  const session = useSessionStore((state) => state.session);
  return <Redirect href={session ? '/invoices' : '/sign-in'} />;
}
