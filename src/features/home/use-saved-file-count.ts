import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/state/hooks';

/** Counts the patient files each time the screen gains the focus. Null until it is known. */
export function useSavedFileCount(): number | null {
  const { patientStore } = useServices();
  const [fileCount, setFileCount] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      patientStore.listFileNames().then(
        (fileNames) => setFileCount(fileNames.length),
        () => setFileCount(null),
      );
    }, [patientStore]),
  );
  return fileCount;
}
