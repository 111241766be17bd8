import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../types';

/** The address under which a web view loads inline HTML. */
const DOCUMENT_URL = 'about:blank';

/** The web view fits the document's viewport width to its own, and has pinch zoom by default. */
export function DeviceHtmlPreview({ html, onLoad, onError }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      javaScriptEnabled={false}
      // A URL outside the whitelist would be opened in another app instead of being refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
      allowsLinkPreview={false}
      // Android's font scale would make the preview differ from the PDF.
      textZoom={100}
      onLoad={() => onLoad()}
      onError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
