import { router } from 'expo-router';

/** Opens the Invoices tab if there is no history, as after a deep link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/invoices');
}
