import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { FieldFrame } from '@/ui/field-frame';

interface PillGroupProps extends PropsWithChildren {
  label: string;
  role: 'radiogroup' | 'group';
}

export function PillGroup({ label, role, children }: PillGroupProps): ReactElement {
  return (
    <FieldFrame label={label}>
      <View
        collapsable={false}
        role={role}
        aria-label={label}
        className="flex-row flex-wrap gap-1.5"
      >
        {children}
      </View>
    </FieldFrame>
  );
}
