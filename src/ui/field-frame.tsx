import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useIsInFieldRow } from './field-row';
import { Text } from './text';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  /** Shown at the right of the label. */
  labelAccessory?: ReactNode;
  ref?: Ref<View>;
}

/** A label above a control. In a `FieldRow` it takes an equal share of the width. */
export function FieldFrame({
  label,
  labelAccessory,
  ref,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View ref={ref} collapsable={false} className={useIsInFieldRow() ? 'flex-1 gap-1' : 'gap-1'}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" color="textMuted" className="shrink">
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
    </View>
  );
}
