import { render, waitFor } from '@testing-library/react-native';
import { createRef, type Ref } from 'react';
import type { WebViewProps as LibraryProps } from 'react-native-webview';
import { runInNewContext } from 'node:vm';

import { loadAssetUri } from '../../src/adapters/bundled-assets';
import { resolveUri } from '../../src/adapters/file-uris';
import { NativeWebView } from '../../src/adapters/web-view';
import type { WebViewHandle, WebViewSource } from '../../src/services/web-view';

const PAGE_PATH = 'documents/exports/José #1.html';

const mockRender = jest.fn();
const mockInjectJavaScript = jest.fn();

jest.mock('../../assets/generated/pdf-viewer.html', () => 1, { virtual: true });
jest.mock('../../src/adapters/bundled-assets', () => ({ loadAssetUri: jest.fn() }));
jest.mock('react-native-webview', () => ({
  WebView: (props: LibraryProps & { ref: Ref<unknown> }) => {
    jest.requireActual('react').useImperativeHandle(props.ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    mockRender(props);
    return null;
  },
}));

const getLibraryProps = () => mockRender.mock.lastCall?.[0];

function renderWebView(source: WebViewSource = { kind: 'file', path: PAGE_PATH }) {
  const props = { ref: createRef<WebViewHandle>(), onLoad: jest.fn(), onError: jest.fn(), onOpenLink: jest.fn() };
  render(<NativeWebView source={source} {...props} />);
  return props;
}

beforeEach(() => jest.resetAllMocks());

it('loads a file with read access to that file only', () => {
  renderWebView();

  const uri = resolveUri(PAGE_PATH);
  expect(getLibraryProps()).toMatchObject({ source: { uri }, allowFileAccess: true, allowingReadAccessToURL: uri });
});

it('allows an anchor of the page, however iOS spells its URL', () => {
  const { onOpenLink } = renderWebView();
  const url = `${resolveUri(PAGE_PATH.normalize('NFD')).replace('file://', 'file:///private')}#month-2024-03`;

  expect(getLibraryProps().onShouldStartLoadWithRequest({ url })).toBe(true);
  expect(onOpenLink).not.toHaveBeenCalled();
});

it.each(['https://example.com/', 'mailto:ana@example.com', 'file:///mock/document/mmkv/mmkv.default'])(
  'blocks and reports %s',
  (url) => {
    const { onOpenLink } = renderWebView();

    expect(getLibraryProps().onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(onOpenLink).toHaveBeenCalledWith(url);
  },
);

it.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])('reports %s as an error', (eventName) => {
  const { onError } = renderWebView();

  getLibraryProps()[eventName]({});

  expect(onError).toHaveBeenCalled();
});

it('dispatches a message on the window with its data unchanged', () => {
  const data = '"); </script> \\ \n \u2028';
  const dispatchEvent = jest.fn();

  renderWebView().ref.current?.postMessage(data);
  runInNewContext(mockInjectJavaScript.mock.calls[0][0], { window: { dispatchEvent }, MessageEvent });

  expect(dispatchEvent.mock.calls[0][0]).toMatchObject({ type: 'message', data });
});

it('loads the bundled PDF viewer', async () => {
  jest.mocked(loadAssetUri).mockResolvedValue('file:///bundle/pdf-viewer.html');

  renderWebView({ kind: 'pdfViewer' });

  await waitFor(() => expect(getLibraryProps()?.source).toEqual({ uri: 'file:///bundle/pdf-viewer.html' }));
});

it('reports a PDF viewer that cannot be loaded', async () => {
  jest.mocked(loadAssetUri).mockRejectedValue(new Error('no space left'));

  const { onError } = renderWebView({ kind: 'pdfViewer' });

  await waitFor(() => expect(onError).toHaveBeenCalled());
});
