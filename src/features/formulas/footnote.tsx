import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';

/** A labelled group of small print. It renders nothing without `lines`. */
export function Footnote({
  label,
  lines,
}: {
  label: string;
  lines: string[];
}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <View className="gap-0.5">
      <Text variant="label">{label}</Text>
      {lines.map((line) => (
        <Text key={line} variant="meta" color="textMuted" selectable>
          {line}
        </Text>
      ))}
    </View>
  );
}

export function CitationList({ citations }: { citations: string[] }): ReactElement {
  return <Footnote label={citations.length === 1 ? 'Source' : 'Sources'} lines={citations} />;
}
