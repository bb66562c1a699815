import { useState, type ReactNode } from 'react';

import { Menu } from '@/components/menu';
import { SettingsRow } from '@/components/settings-row';

import type { IconName } from '@/components/icon';

interface PreferenceRowProps<Value> {
  icon: IconName;
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function PreferenceRow<Value>({
  icon,
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: PreferenceRowProps<Value>): ReactNode {
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={getOptionLabel(value)}
        onPress={() => setIsMenuVisible(true)}
      />
      <Menu
        isVisible={isMenuVisible}
        title={label}
        onClose={() => setIsMenuVisible(false)}
        items={options.map((option) => ({
          label: getOptionLabel(option),
          isChecked: option === value,
          onPress: () => onChange(option),
        }))}
      />
    </>
  );
}
