import { render, screen } from '@testing-library/react-native';
import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

const PAGE_URL = 'https://payouts.example.com/start';
const RETURN_URL = 'https://api.example.com/return';

function renderWebView() {
  const callbacks = {
    onReturn: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
  render(<WebView url={PAGE_URL} returnUrl={RETURN_URL} {...callbacks} />);
  return { ...callbacks, page: screen.root.props };
}

function createHttpError(statusCode, url = PAGE_URL) {
  return { nativeEvent: { statusCode, url } };
}

it.each([
  [PAGE_URL, true],
  [`${RETURN_URL}?done=1`, false],
])('for %s allows navigation=%s', (url, expected) => {
  const { page } = renderWebView();

  expect(page.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

it('reports the return once when both callbacks see it', () => {
  const { page, onReturn } = renderWebView();

  page.onShouldStartLoadWithRequest({ url: `${RETURN_URL}?done=1` });
  page.onNavigationStateChange({ url: `${RETURN_URL}?done=1` });

  expect(onReturn.mock.calls).toEqual([[`${RETURN_URL}?done=1`]]);
});

it('treats an HTTP error from the return URL as the return', () => {
  const { page, onReturn, onError } = renderWebView();

  page.onHttpError(createHttpError(404, RETURN_URL));

  expect(onReturn).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});

it('reports an expired first page as an error and not as a load', () => {
  const { page, onLoad, onError } = renderWebView();

  page.onHttpError(createHttpError(410));
  page.onLoad();

  expect(onError).toHaveBeenCalledTimes(1);
  expect(onLoad).not.toHaveBeenCalled();
});

it.each([
  [422, 0],
  [503, 1],
])('after a load, status %i reports %i errors', (statusCode, errorCount) => {
  const { page, onError } = renderWebView();
  page.onLoad();

  page.onHttpError(createHttpError(statusCode));

  expect(onError).toHaveBeenCalledTimes(errorCount);
});
