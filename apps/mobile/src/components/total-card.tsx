import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Card } from './card';
import { TotalFigure, type TotalFigureProps } from './total-figure';

import type { ReactNode } from 'react';

interface TotalCardProps extends TotalFigureProps {
  /** A small element, such as a badge, shown beside the label. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function TotalCard({ accessory, children, ...figureProps }: TotalCardProps): ReactNode {
  return (
    <Card isRaised>
      <TotalFigure {...figureProps} />
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  accessory: { position: 'absolute', top: SPACING.md, right: SPACING.lg },
});
