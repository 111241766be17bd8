import type { ReactElement } from 'react';

import type { HtmlPreviewProps } from '@/services/types';

export function BrowserHtmlPreview({ html, onLoad }: HtmlPreviewProps): ReactElement {
  return (
    <iframe title="Report preview" sandbox="" srcDoc={html} onLoad={onLoad} style={{ flex: 1 }} />
  );
}
