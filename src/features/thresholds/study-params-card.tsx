import type { ReactElement } from 'react';

import { getDraftStudyParams, type SetDraft } from '@/domain/set-draft';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { TextLink } from '@/ui/text-link';

import { FIELD_ORDER } from './rule-fields';

interface StudyParamsCardProps {
  draft: SetDraft;
  onChange(customStudyParams: string | null): void;
}

export function StudyParamsCard({ draft, onChange }: StudyParamsCardProps): ReactElement {
  const isCustom = draft.customStudyParams !== null;
  return (
    <Card className="gap-2 p-card">
      <TextField
        label="Study parameters"
        multiline
        order={FIELD_ORDER.studyParams}
        text={getDraftStudyParams(draft)}
        onChangeText={onChange}
      />
      <Text variant="meta" color="textMuted">
        Shown in the Calculator header.{' '}
        {isCustom
          ? 'This is your own text, so it does not change with the rules.'
          : 'It follows the rules until you type your own text.'}
      </Text>
      {isCustom && (
        <TextLink label="Follow the rules again" className="-my-2" onPress={() => onChange(null)} />
      )}
    </Card>
  );
}
