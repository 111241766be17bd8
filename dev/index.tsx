import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

// `require` keeps each platform from evaluating the other's modules.
const DevRoot: ComponentType =
  Platform.OS === 'web'
    ? require('./browser/browser-root').BrowserRoot
    : require('./phone/phone-root').PhoneRoot;

registerRootComponent(DevRoot);
