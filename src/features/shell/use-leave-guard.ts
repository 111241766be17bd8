import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useSheets } from '@/ui/sheets';

interface LeaveGuardOptions {
  hasUnsavedEdits: boolean;
  /** Resolves to true if the edits were saved. */
  saveEdits(): Promise<boolean>;
}

/**
 * Asks before the screen is left with unsaved edits: by Back, the iOS swipe or Android's button.
 * Returns a function that runs a navigation without the question.
 */
export function useLeaveGuard({
  hasUnsavedEdits,
  saveEdits,
}: LeaveGuardOptions): (navigate: () => void) => void {
  const navigation = useNavigation();
  const sheets = useSheets();
  const isBypassedRef = useRef(false);

  async function confirmLeave(): Promise<boolean> {
    const choice = await sheets.showChoices({
      title: 'Save your changes?',
      message: 'The changes on this screen are not saved yet.',
      choices: [
        { value: 'save', label: 'Save and continue' },
        { value: 'discard', label: 'Discard changes', variant: 'destructive' },
        { value: 'stay', label: 'Keep editing' },
      ],
    });
    return choice === 'save' ? saveEdits() : choice === 'discard';
  }

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isBypassedRef.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  return (navigate) => {
    isBypassedRef.current = true;
    navigate();
  };
}
