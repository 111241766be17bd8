import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { View } from 'react-native';

import { InlineMessage, type InlineMessageProps } from './inline-message';

type SetRowMessage = (fieldId: string, message: InlineMessageProps | null) => void;

const FieldRowContext = createContext<SetRowMessage | null>(null);

/** Lays out fields side by side, and shows their messages below them at full width. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const [messages, setMessages] = useState<Record<string, InlineMessageProps | null>>({});
  const setRowMessage = useCallback<SetRowMessage>(
    (fieldId, message) => setMessages((current) => ({ ...current, [fieldId]: message })),
    [],
  );
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-2">
        <FieldRowContext value={setRowMessage}>{children}</FieldRowContext>
      </View>
      {Object.entries(messages).map(
        ([fieldId, message]) => message && <InlineMessage key={fieldId} {...message} />,
      )}
    </View>
  );
}

export function useIsInFieldRow(): boolean {
  return useContext(FieldRowContext) !== null;
}

/** The message of the field named `label`: below its `FieldRow` if it has one, else in place. */
export function FieldMessage({
  label,
  message,
  color,
  icon,
}: InlineMessageProps & { label: string }): ReactElement | null {
  const setRowMessage = useContext(FieldRowContext);
  const fieldId = useId();
  useLayoutEffect(() => {
    const isFieldNamed = message.toLowerCase().includes(label.toLowerCase());
    const rowText = isFieldNamed ? message : `${label}: ${message}`;
    setRowMessage?.(fieldId, { message: rowText, color, icon });
    return () => setRowMessage?.(fieldId, null);
  }, [setRowMessage, fieldId, label, message, color, icon]);
  return setRowMessage ? null : <InlineMessage message={message} color={color} icon={icon} />;
}
