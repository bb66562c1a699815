import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslations } from '@/i18n';
import { createStyles, MIN_TOUCH_SIZE, SPACING, useLayout, useTheme } from '@/theme';

import { FieldAnchor } from './field-anchor';
import { ReviewField } from './review-field';
import { SumLine } from './sum-line';
import { useReviewContext } from '../../hooks/use-review-context';
import { reviewTranslations } from '../../translations';

import type { FieldGroup } from '../../model/field-groups';

export function FieldGroupSection({ group }: { group: FieldGroup }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const title = useTranslations(reviewTranslations)(`sections.${group.name}`);
  const { warnings, errorCodes, activeField, setActiveField } = useReviewContext();
  const [isOpen, setIsOpen] = useState(false);

  const needsAttention = group.rows
    .flat()
    .some((name) => warnings.has(name) || name in errorCodes || name === activeField);
  // The group stays open after an edit clears the warning that opened it.
  if (group.isOptional && needsAttention && !isOpen) setIsOpen(true);

  const heading = (
    <Text role="heading" variant="section">
      {title}
    </Text>
  );

  return (
    <View style={[styles.section, group.isOptional && styles.optional]}>
      {group.isOptional ? (
        <Touchable
          aria-label={title}
          aria-expanded={isOpen}
          style={styles.toggle}
          onPress={() => {
            setActiveField(null);
            setIsOpen(!isOpen);
          }}
        >
          {heading}
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.textTertiary} />
        </Touchable>
      ) : (
        heading
      )}
      {(isOpen || !group.isOptional) &&
        group.rows.map((row) => (
          <View key={row[0]}>
            <View style={isLargeText ? styles.section : styles.row}>
              {row.map((name) => (
                <FieldAnchor key={name} name={name} style={!isLargeText && styles.cell}>
                  <ReviewField name={name} />
                </FieldAnchor>
              ))}
            </View>
            {row.includes('taxAmount') && <SumLine />}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: SPACING.md },
  optional: { paddingTop: SPACING.xxl, borderTopWidth: 1, borderTopColor: colors.divider },
  toggle: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.lg,
  },
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
}));
