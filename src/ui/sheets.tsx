import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';

import { type ChoiceContent, ChoiceList } from './choice-list';
import { Sheet, SHEET_ANIMATION_MS } from './sheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** One sheet is open at a time. Each promise resolves to null or false on dismissal. */
export interface Sheets {
  showSheet<Result = never>(
    title: string,
    renderContent: (close: (result: Result | null) => void) => ReactNode,
  ): Promise<Result | null>;
  showChoices<Value>(request: ChoiceContent<Value> & { title: string }): Promise<Value | null>;
  requestConfirmation(request: Confirmation): Promise<boolean>;
}

interface OpenSheet {
  sheetId: number;
  title: string;
  content: ReactNode;
  isClosing: boolean;
  dismiss(): void;
}

function createSheets(setOpenSheet: (sheet: OpenSheet | null) => void): Sheets {
  let currentSheet: OpenSheet | null = null;

  const showSheet: Sheets['showSheet'] = (title, renderContent) =>
    new Promise((resolve) => {
      const close: Parameters<typeof renderContent>[0] = (result) => {
        resolve(result);
        if (currentSheet !== sheet) return;
        setOpenSheet({ ...sheet, isClosing: true });
        setTimeout(() => currentSheet === sheet && setOpenSheet(null), SHEET_ANIMATION_MS);
      };
      const sheet: OpenSheet = {
        sheetId: (currentSheet?.sheetId ?? 0) + 1,
        title,
        content: renderContent(close),
        isClosing: false,
        dismiss: () => close(null),
      };
      Keyboard.dismiss();
      currentSheet?.dismiss();
      currentSheet = sheet;
      setOpenSheet(sheet);
    });

  const showChoices: Sheets['showChoices'] = ({ title, ...content }) =>
    showSheet(title, (close) => <ChoiceList {...content} onChoose={close} />);

  return {
    showSheet,
    showChoices,
    async requestConfirmation({ title, message, confirmLabel, isDestructive = false }) {
      const isConfirmed = await showChoices({
        title,
        message,
        choices: [
          { value: true, label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary' },
          { value: false, label: 'Cancel' },
        ],
      });
      return isConfirmed === true;
    },
  };
}

const SheetsContext = createContext<Sheets | null>(null);

/** Sheets are views above the app, not native modals, so a system dialog can follow one at once. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [sheets] = useState(() => createSheets(setOpenSheet));
  return (
    <SheetsContext value={sheets}>
      <View aria-hidden={openSheet?.isClosing === false} collapsable={false} className="flex-1">
        {children}
      </View>
      {openSheet && (
        <Sheet
          key={openSheet.sheetId}
          title={openSheet.title}
          isClosing={openSheet.isClosing}
          onDismiss={openSheet.dismiss}
        >
          {openSheet.content}
        </Sheet>
      )}
    </SheetsContext>
  );
}

export function useSheets(): Sheets {
  const sheets = useContext(SheetsContext);
  if (sheets === null) throw new Error('useSheets requires a SheetProvider ancestor');
  return sheets;
}
