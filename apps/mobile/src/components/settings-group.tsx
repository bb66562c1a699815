import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING, createStyles } from '@/theme';

import { Card } from './card';
import { GroupHeading } from './group-heading';

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {title ? <GroupHeading title={title} /> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: SPACING.sm },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
