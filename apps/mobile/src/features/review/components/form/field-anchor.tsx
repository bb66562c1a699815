import { View, type ViewProps } from 'react-native';

import { useReviewContext } from '../../hooks/use-review-context';

import type { InvoiceFieldName } from '@shipiao/domain';
import type { ReactNode } from 'react';

/** Marks the position that the form scrolls to for the field `name`. */
export function FieldAnchor({
  name,
  ...viewProps
}: ViewProps & { name: InvoiceFieldName }): ReactNode {
  const { registerAnchor } = useReviewContext();
  return <View {...viewProps} collapsable={false} ref={(view) => registerAnchor(name, view)} />;
}
