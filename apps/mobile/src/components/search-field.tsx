import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { commonTranslations, useTranslations } from '@/i18n';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStyles, useTheme } from '@/theme';

import { INPUT_TEXT_STYLE } from './field-frame';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useTranslations(commonTranslations);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search-outline" color={colors.textTertiary} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textTertiary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('clearSearch')}
          color="controlBorder"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand },
  input: { ...INPUT_TEXT_STYLE, minHeight: MIN_TOUCH_SIZE, color: colors.textPrimary },
}));
