import { openBrowserAsync } from 'expo-web-browser';

import { nativeLinkOpener } from '../../src/adapters/link-opener';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('lowers the case of the scheme only', async () => {
  await nativeLinkOpener.openWebPage('Https://example.com/Page');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/Page');
});
