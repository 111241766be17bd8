import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useIsDarkTheme, usePalette } from './palette';
import { Text } from './text';
import { shadows } from './tokens';

/** A card is raised by a shadow in light, and by a border in dark. */
export function useCardStyle(): ViewStyle {
  const { surface, border } = usePalette();
  return useIsDarkTheme()
    ? { backgroundColor: surface, borderWidth: 1, borderColor: border }
    : { backgroundColor: surface, borderWidth: 1, borderColor: surface, boxShadow: shadows.card };
}

interface CardProps extends PropsWithChildren {
  title?: string;
  isSelected?: boolean;
  /** Replaces the default padding and gap. */
  className?: string;
}

export function Card({
  title,
  isSelected = false,
  className = 'gap-3 p-card',
  children,
}: CardProps): ReactElement {
  const cardStyle = useCardStyle();
  const palette = usePalette();
  return (
    <View
      className={`rounded-card ${className}`}
      style={[cardStyle, isSelected && { borderWidth: 2, borderColor: palette.primary }]}
    >
      {title !== undefined && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
