import { type ReactElement, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE: ViewStyle = { transform: [{ scale: 0.97 }], opacity: 0.85 };
const DISABLED_STYLE: ViewStyle = { opacity: 0.45 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, and the pressed and disabled states. */
export function Touchable({ accessibilityLabel, style, ...props }: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && PRESSED_STYLE, props.disabled === true && DISABLED_STYLE]}
      {...props}
    />
  );
}
