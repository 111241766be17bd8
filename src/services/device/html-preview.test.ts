import { DeviceHtmlPreview } from './html-preview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function getWebViewProps(overrides = {}) {
  return DeviceHtmlPreview({
    html: '<p>Report</p>',
    onLoad: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  }).props;
}

it('shows the HTML with JavaScript off', () => {
  expect(getWebViewProps()).toMatchObject({
    source: { html: '<p>Report</p>' },
    javaScriptEnabled: false,
  });
});

it.each([
  ['about:blank', true],
  ['https://example.invalid/', false],
  ['tel:0142', false],
])('answers a request to load %s with %s', (url, isAllowed) => {
  expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  (eventName) => {
    const onError = jest.fn();
    getWebViewProps({ onError })[eventName]();
    expect(onError).toHaveBeenCalledTimes(1);
  },
);
