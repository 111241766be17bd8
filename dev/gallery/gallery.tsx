import '@/ui/global.css';

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { INPUT_PARAMETERS } from '@/domain/parameters';
import type { Evaluation } from '@/domain/threshold-rules';
import { AppProviders } from '@/features/shell/app-providers';
import type { Services } from '@/services/types';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FieldRow } from '@/ui/field-row';
import { HeroCard } from '@/ui/hero-card';
import { ListRow } from '@/ui/list-row';
import { NumberField } from '@/ui/number-field';
import { ProgressRing } from '@/ui/progress-ring';
import { Screen } from '@/ui/screen';
import { useSheets } from '@/ui/sheets';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { textStyles, type TextVariant } from '@/ui/tokens';
import { ValueTile } from '@/ui/value-tile';

const WITHIN: Evaluation = { status: 'within', limitText: '≤ 14' };
const FLAGGED: Evaluation = { status: 'flagged', limitText: '≤ 1.7' };

function GalleryScreen(): ReactElement {
  const sheets = useSheets();
  const [text, setText] = useState('9');
  const [isOn, setIsOn] = useState(true);
  const fieldProps = { range: INPUT_PARAMETERS.rap, onChangeText: setText };
  const showSampleToast = (): void => showToast('Toast');
  const showSampleSheet = (): void =>
    void sheets.requestConfirmation({
      title: 'Sheet',
      message: 'Message',
      confirmLabel: 'Confirm',
    });

  return (
    <Screen>
      <HeroCard>
        <ProgressRing progress={0.66} color="timerRed" size={156}>
          <Text variant="timer" color="timerRed">
            0:59
          </Text>
        </ProgressRing>
        <Button
          label="Hero primary"
          variant="heroPrimary"
          icon="arrowUp"
          onPress={showSampleToast}
        />
        <Button label="Hero secondary" variant="heroSecondary" onPress={showSampleToast} />
      </HeroCard>
      <Card title="Controls">
        <Button label="Show a sheet" onPress={showSampleSheet} />
        <Button label="Show a toast" variant="secondary" onPress={showSampleToast} />
        <Button label="Destructive" variant="destructive" icon="trash" onPress={showSampleSheet} />
        <Button label="Disabled" isDisabled onPress={showSampleToast} />
        <SwitchRow label="Switch" isOn={isOn} onChange={setIsOn} />
        <ListRow icon="folder" title="List row" subtitle="Subtitle" onPress={showSampleToast} />
      </Card>
      <Card title="Values">
        <NumberField label="Within" text={text} evaluation={WITHIN} {...fieldProps} />
        <FieldRow>
          <NumberField label="Refused" text="180" {...fieldProps} />
          <NumberField label="Disabled" text="14" isDisabled {...fieldProps} />
        </FieldRow>
        <View className="flex-row gap-2">
          <ValueTile label="PVR" text="2.0" caption="WU" evaluation={FLAGGED} />
          <ValueTile label="CI" text="—" caption="Needs CO" />
        </View>
        <View className="flex-row gap-2">
          <Badge label="Neutral" />
          <Badge label="Active" tone="primary" icon="check" />
        </View>
      </Card>
      <Banner message="Information" />
      <Banner tone="warning" title="Warning" message="What to do next." />
      <Card title="Type">
        {(Object.keys(textStyles) as TextVariant[]).map((variant) => (
          <Text key={variant} variant={variant}>
            {variant}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}

/** The component library on one screen, in the system's theme. */
export function Gallery({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <GalleryScreen />
    </AppProviders>
  );
}
