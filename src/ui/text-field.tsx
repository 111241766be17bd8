import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { type Evaluation, formatEvaluation } from '@/domain/threshold-rules';

import { FieldFrame } from './field-frame';
import { FieldMessage } from './field-row';
import { usePalette } from './palette';
import { StatusLabel } from './status-label';
import { STATUS_STYLES } from './status-style';
import { Text } from './text';
import { type ColorName, MAX_FONT_SCALE, radii, sizes, textStyles } from './tokens';
import { useFieldFocus } from './use-field-focus';

type InputOptions = Pick<
  TextInputProps,
  'autoCapitalize' | 'autoFocus' | 'keyboardType' | 'maxLength' | 'multiline' | 'placeholder'
>;

export interface TextFieldProps extends InputOptions {
  label: string;
  text: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  /** Replaces `label` for screen readers and in messages. */
  accessibilityLabel?: string;
  errorMessage?: string | null;
  /** Holds `errorMessage` back while the field has the focus. */
  isErrorDeferred?: boolean;
  /** Shown inside the field while it is empty or has the focus. */
  hint?: string;
  /** Shown inside the field in place of `hint`, at all times. */
  note?: string;
  evaluation?: Evaluation;
  isFigure?: boolean;
  /** For a narrow field: the status goes below the row, and typed text hides `hint`. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** The field's position for Previous and Next, where it differs from the order of mounting. */
  order?: number;
}

/** The one text input of the app. It owns the label, the status colours and the messages. */
export function TextField({
  label,
  text,
  onChangeText,
  onBlur,
  accessibilityLabel = label,
  errorMessage = null,
  isErrorDeferred = false,
  hint,
  note,
  evaluation,
  isFigure = false,
  isCompact = false,
  isDisabled = false,
  order,
  ...inputOptions
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const { isFocused, containerRef, inputProps } = useFieldFocus({ order, isDisabled, onBlur });
  const visibleError = isFocused && isErrorDeferred ? null : errorMessage;
  const statusStyle = STATUS_STYLES[evaluation?.status ?? 'notEvaluated'];
  const statusText = evaluation ? formatEvaluation(evaluation) : null;
  const isHintVisible = text === '' || (isFocused && !isCompact);
  const innerText = note ?? (isHintVisible ? hint : undefined);

  function getBorderColor(): ColorName {
    if (visibleError) return 'warning';
    if (statusText) return statusStyle.value;
    return isFocused ? 'primary' : 'border';
  }

  function getTextColor(): ColorName {
    if (isDisabled) return 'textMuted';
    return visibleError ? 'warning' : statusStyle.value;
  }

  const { fontFamily, fontSize } = textStyles[isFigure ? 'figureLarge' : 'input'];
  const borderWidth = isFocused ? 2 : 1;
  const inputStyle = {
    fontFamily,
    fontSize,
    // A fixed height spares measuring the text on each keystroke.
    ...(inputOptions.multiline ? { minHeight: 2 * sizes.field } : { height: sizes.field }),
    paddingHorizontal: (isCompact ? 11 : 13) - borderWidth,
    paddingVertical: inputOptions.multiline ? 13 - borderWidth : 0,
    borderWidth,
    borderRadius: radii.field,
    borderColor: palette[getBorderColor()],
    backgroundColor: palette[visibleError ? 'warningBackground' : statusStyle.background],
    color: palette[getTextColor()],
    opacity: isDisabled ? 0.5 : 1,
  };

  return (
    <FieldFrame
      ref={containerRef}
      label={label}
      labelAccessory={evaluation && !isCompact && <StatusLabel evaluation={evaluation} />}
    >
      <View className="justify-center">
        <TextInput
          aria-label={accessibilityLabel}
          aria-disabled={isDisabled}
          accessibilityHint={visibleError ?? statusText ?? note ?? hint}
          value={text}
          onChangeText={onChangeText}
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.textMuted}
          textAlignVertical={inputOptions.multiline ? 'top' : 'center'}
          style={inputStyle}
          {...inputOptions}
          {...inputProps}
        />
        {innerText !== undefined && (
          <View aria-hidden className="pointer-events-none absolute right-2.5">
            <Text variant="caption" color="textMuted">
              {innerText}
            </Text>
          </View>
        )}
      </View>
      {visibleError && <FieldMessage label={accessibilityLabel} message={visibleError} />}
      {isCompact && statusText && (
        <FieldMessage
          label={accessibilityLabel}
          message={statusText}
          color={statusStyle.label}
          icon={statusStyle.icon}
        />
      )}
    </FieldFrame>
  );
}
