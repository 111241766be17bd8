import type { ReactElement } from 'react';

import { Button } from './button';
import type { IconName } from './icon';
import { useIsNarrow } from './use-is-narrow';

interface HeaderButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

/** The action beside a screen's title. On a narrow screen it leaves the title more room. */
export function HeaderButton({ icon, ...buttonProps }: HeaderButtonProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Button {...buttonProps} icon={isNarrow ? undefined : icon} variant="secondary" size="medium" />
  );
}
