import type { ReactElement } from 'react';

import { IconButton } from '@/ui/icon-button';

import { navigateBack } from './navigation';

export function BackButton(): ReactElement {
  return <IconButton icon="chevronLeft" accessibilityLabel="Back" onPress={navigateBack} />;
}
