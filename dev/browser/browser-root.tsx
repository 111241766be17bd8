import type { ReactElement } from 'react';

import { Root } from '@/root';

import { Gallery } from '../gallery/gallery';
import { browserServices } from './browser-services';
import { emulatePhoneBehavior } from './phone-behavior';
import { applyUrlScenario } from './scenarios';

const isGallery = new URLSearchParams(location.search).get('scenario') === 'gallery';
applyUrlScenario();
emulatePhoneBehavior();

/** The app on browser stand-ins. */
export function BrowserRoot(): ReactElement {
  return isGallery ? <Gallery services={browserServices} /> : <Root services={browserServices} />;
}
