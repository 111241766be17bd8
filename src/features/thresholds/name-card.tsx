import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findPreinstalledSet } from '@/domain/preinstalled-sets';
import type { SetDraft } from '@/domain/set-draft';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

import { useRevealRef } from './use-reveal-ref';

interface NameCardProps {
  draft: SetDraft;
  errorMessage: string | null;
  refusedSaveCount: number;
  onChange(name: string): void;
}

/** The name of a set, and its source if it is preinstalled. */
export function NameCard({
  draft,
  errorMessage,
  refusedSaveCount,
  onChange,
}: NameCardProps): ReactElement {
  const cardRef = useRevealRef(errorMessage === null ? null : refusedSaveCount);
  const source = findPreinstalledSet(draft.id)?.source;
  return (
    <View ref={cardRef} collapsable={false}>
      <Card>
        <TextField
          label="Name"
          placeholder="Study or protocol"
          text={draft.name}
          errorMessage={errorMessage}
          onChangeText={onChange}
        />
        {source !== undefined && (
          <Text variant="meta" color="textMuted">
            Source: {source}
          </Text>
        )}
      </Card>
    </View>
  );
}
