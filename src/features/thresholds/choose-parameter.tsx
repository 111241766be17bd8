import { View } from 'react-native';

import {
  FICK_KEYS,
  isDerivedKey,
  isKeyOf,
  PARAMETERS,
  READING_KEYS,
  type ReadingKey,
  VITAL_KEYS,
} from '@/domain/parameters';
import { ChoicePill } from '@/ui/choice-pill';
import type { Sheets } from '@/ui/sheets';

import { PillGroup } from './pill-group';

const GROUP_LABELS = ['Pressures', 'Derived', 'Vitals and load', 'Fick inputs'] as const;

function getGroupLabel(key: ReadingKey): (typeof GROUP_LABELS)[number] {
  if (isDerivedKey(key)) return 'Derived';
  if (isKeyOf(FICK_KEYS, key)) return 'Fick inputs';
  return isKeyOf(VITAL_KEYS, key) || key === 'wattLoad' ? 'Vitals and load' : 'Pressures';
}

/** Resolves to null if the sheet is dismissed. */
export function chooseParameter(
  sheets: Sheets,
  selectedKey?: ReadingKey,
): Promise<ReadingKey | null> {
  return sheets.showSheet<ReadingKey>('Choose a parameter', (close) => (
    <View className="gap-3">
      {GROUP_LABELS.map((groupLabel) => (
        <PillGroup key={groupLabel} label={groupLabel} role="radiogroup">
          {READING_KEYS.filter((key) => getGroupLabel(key) === groupLabel).map((key) => (
            <ChoicePill
              key={key}
              role="radio"
              label={PARAMETERS[key].label}
              isSelected={key === selectedKey}
              onPress={() => close(key)}
            />
          ))}
        </PillGroup>
      ))}
    </View>
  ));
}
