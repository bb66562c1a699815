import { Redirect } from 'expo-router';

import { useSessionStore } from '@/stores/session-store';

import type { ReactElement } from 'react';

export default function IndexRoute(): ReactElement {
  const session = useSessionStore((state) => state.session);
  return <Redirect href={session ? '/invoices' : '/sign-in'} />;
}
