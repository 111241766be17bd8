import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { getExerciseDisplay } from '@/domain/exercise-timer';
import { isLoadUnconfirmed } from '@/domain/load-log';
import { validateNumberInput } from '@/domain/number-input';
import { MISSING_VALUE_TEXT } from '@/domain/rounding';
import { formatWatts } from '@/domain/stage';
import { getFieldOrder } from '@/features/stage/stage-field';
import { useStage, useStageTime } from '@/features/stage/use-stage';
import { InlineMessage } from '@/ui/inline-message';
import { getKeyboardType } from '@/ui/number-field';
import { usePalette } from '@/ui/palette';
import { Text } from '@/ui/text';
import { MAX_FONT_SCALE, radii, textStyles } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useFieldFocus } from '@/ui/use-field-focus';
import { useFontScale, useIsNarrow } from '@/ui/use-is-narrow';

import { LOAD_RANGE, type LoadEditor } from './use-load-editor';

/** With enlarged text on a small phone, the step buttons wrap below the field. */
const MIN_FIELD_WIDTH = 100;

const LOAD_STEPS = [
  { deltaWatts: -5, label: '−5' },
  { deltaWatts: 5, label: '+5' },
  { deltaWatts: 20, label: '+20' },
];

/** Returns "Still 20 W?" during a countdown that Up restarted without a change of load. */
function useLoadQuestion(): string | null {
  return useStageTime((stage, nowMs) => {
    const isCountingDown = getExerciseDisplay(stage.timer, nowMs).phase === 'countdown';
    if (!isCountingDown || stage.wattLoad === null || !isLoadUnconfirmed(stage)) return null;
    return `Still ${formatWatts(stage.wattLoad)}?`;
  });
}

function LoadField({
  editor,
  isRefused,
}: {
  editor: LoadEditor;
  isRefused: boolean;
}): ReactElement {
  const palette = usePalette();
  const fontScale = useFontScale();
  const question = useLoadQuestion();
  const { isFocused, containerRef, inputProps } = useFieldFocus({
    order: getFieldOrder('wattLoad'),
    onBlur: editor.commitText,
  });
  const hasWarning = isRefused || question !== null;
  const accentColor = hasWarning ? 'onHeroWarning' : 'onHeroMuted';
  const borderWidth = isFocused || hasWarning ? 2 : 1;
  const { fontFamily, fontSize } = textStyles.figureDisplay;
  const inputStyle = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingTop: 22 - borderWidth,
    paddingBottom: 4 - borderWidth,
    paddingHorizontal: 12 - borderWidth,
    borderWidth,
    borderRadius: radii.field,
    borderColor: palette[accentColor],
    color: palette[isRefused ? 'onHeroWarning' : 'onHero'],
    fontFamily,
    fontSize,
  } as const;

  return (
    <View
      ref={containerRef}
      collapsable={false}
      className="flex-1"
      style={{ minWidth: MIN_FIELD_WIDTH * fontScale }}
    >
      <View className="pointer-events-none px-3 pb-1 pt-1.5">
        <Text aria-live="polite" variant="label" color={accentColor} numberOfLines={1}>
          {question ?? 'WATT LOAD'}
        </Text>
        {/* An invisible copy of the digits gives the field its height and places the unit. */}
        <View aria-hidden className="flex-row items-baseline gap-1 overflow-hidden">
          <Text variant="figureDisplay" numberOfLines={1} className="shrink opacity-0">
            {editor.text || MISSING_VALUE_TEXT}
          </Text>
          <Text variant="bodyStrong" color="onHeroMuted">
            {LOAD_RANGE.unit}
          </Text>
        </View>
      </View>
      <TextInput
        aria-label={LOAD_RANGE.label}
        value={editor.text}
        onChangeText={editor.changeText}
        placeholder={MISSING_VALUE_TEXT}
        placeholderTextColor={palette.onHeroMuted}
        selectionColor={palette.onHeroMuted}
        keyboardType={getKeyboardType(LOAD_RANGE)}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={inputStyle}
        {...inputProps}
      />
    </View>
  );
}

export function WattLoadRow({ editor }: { editor: LoadEditor }): ReactElement {
  const stepWidthClass = useIsNarrow() ? 'min-w-target' : 'min-w-button';
  const storedLoad = useStage((stage) => stage.wattLoad);
  const { errorMessage } = validateNumberInput(editor.text, LOAD_RANGE);
  const storedLoadText =
    storedLoad === null ? '' : `. The load is still ${formatWatts(storedLoad)}.`;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <LoadField editor={editor} isRefused={errorMessage !== null} />
        <View className="flex-row gap-1">
          {LOAD_STEPS.map(({ deltaWatts, label }) => (
            <Touchable
              key={label}
              accessibilityLabel={`${label} ${LOAD_RANGE.unit}`}
              onPress={() => editor.stepLoad(deltaWatts)}
              className={`h-12 items-center justify-center rounded-full bg-heroControl px-1 ${stepWidthClass}`}
            >
              <Text variant="heading" color="onHero">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      {errorMessage !== null && (
        <InlineMessage message={errorMessage + storedLoadText} color="onHeroWarning" />
      )}
    </View>
  );
}
