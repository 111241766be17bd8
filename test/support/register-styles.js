const { registerCSS, setupAllComponents } = require('react-native-css-interop/test');

setupAllComponents();

beforeEach(() => registerCSS(process.env.COMPILED_APP_CSS, { inlineRem: 16 }));
