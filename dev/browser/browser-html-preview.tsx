import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import type { HtmlPreviewProps } from '@/services/types';

const VIEWPORT_WIDTH_PATTERN = /<meta name="viewport" content="width=(\d+)/;

/** A frame ignores the viewport tag, so this scales the document as a phone's web view does. */
export function BrowserHtmlPreview({ html, onLoad }: HtmlPreviewProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  function renderFrame({ width, height }: LayoutRectangle): ReactElement {
    const documentWidth = Number(VIEWPORT_WIDTH_PATTERN.exec(html)?.[1] ?? width);
    const scale = width / documentWidth;
    const style = {
      position: 'absolute',
      width: documentWidth,
      height: height / scale,
      border: 0,
      transform: `scale(${scale})`,
      transformOrigin: 'top left',
    } as const;
    return <iframe title="Report preview" sandbox="" srcDoc={html} onLoad={onLoad} style={style} />;
  }

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout !== null && layout.width > 0 && renderFrame(layout)}
    </View>
  );
}
