import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the target, so that a gloved thumb cannot miss the switch. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const trackClass = isOn
    ? 'items-end border-primary bg-primary'
    : 'items-start border-textMuted bg-surfaceAlt';
  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-target flex-row items-center justify-between gap-3"
    >
      <Text variant="input" className="shrink">
        {label}
      </Text>
      <View
        className={`h-[30px] w-[50px] justify-center rounded-full border px-[3px] ${trackClass}`}
      >
        <View
          className={`h-[22px] w-[22px] rounded-full ${isOn ? 'bg-onPrimary' : 'bg-textMuted'}`}
        />
      </View>
    </Touchable>
  );
}
