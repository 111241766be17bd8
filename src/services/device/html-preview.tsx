import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../types';

export function DeviceHtmlPreview({ html, onLoad, onError }: HtmlPreviewProps): ReactElement {
  return <WebView source={{ html }} javaScriptEnabled={false} onLoad={onLoad} onError={onError} />;
}
