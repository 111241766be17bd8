import type { ReactElement } from 'react';

import { AppScreen } from '@/features/shell/app-screen';

import { ReferenceContent } from './reference-content';

export function FormulasScreen(): ReactElement {
  return (
    <AppScreen title="Formula Reference">
      <ReferenceContent />
    </AppScreen>
  );
}
