import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { createFakeAdsProvider } from '../../dev/fakes/fake-ads-provider';
import { setUpTestServices } from '../support/create-test-services';
import { renderApp } from '../support/render-app';
import { seedExportFile } from '../support/seed-library';

const getServices = setUpTestServices();

function FailingComponent(): never {
  throw new TypeError('cannot render Lisbon trip.pdf');
}

/** React logs every error that a boundary catches. */
const silenceErrorLog = () => jest.spyOn(console, 'error').mockImplementation();

afterEach(() => jest.restoreAllMocks());

describe('the banner slot', () => {
  it('shows a banner that has loaded', async () => {
    await renderApp({ ...getServices(), ads: createFakeAdsProvider('available') });

    expect(await screen.findByLabelText('Advertisement')).toHaveTextContent('Test banner');
  });

  it.each(['slow', 'unreachable', 'refusing'] as const)('is absent, silently, for a %s vendor', async (behavior) => {
    const ads = createFakeAdsProvider(behavior);

    await renderApp({ ...getServices(), ads });

    expect(ads.calls).toEqual(['library']);
    expect(screen.queryByLabelText('Advertisement')).toBeNull();
    expect(getServices().crashReporter.calls).toEqual([]);
  });

  it('is absent without a vendor', async () => {
    await renderApp({ ...getServices(), ads: null, crashReporter: null });

    expect(screen.queryByLabelText('Advertisement')).toBeNull();
  });

  it('drops a banner that arrives late', async () => {
    let deliverBanner: () => void;
    const showBanner = () =>
      new Promise<React.ReactElement>((resolve) => (deliverBanner = () => resolve(<Text>Late</Text>)));
    await renderApp({ ...getServices(), ads: { showBanner } });
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6000);

    await act(async () => deliverBanner());

    expect(screen.queryByText('Late')).toBeNull();
  });

  it('keeps the Library when a banner fails to render', async () => {
    silenceErrorLog();

    await renderApp({ ...getServices(), ads: { showBanner: async () => <FailingComponent /> } });

    expect(screen.getByText('Keep a chat for good')).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  it('reports a failed screen without its message, and returns to the Library', async () => {
    silenceErrorLog();
    const services = getServices();
    seedExportFile(services);
    await renderApp({ ...services, WebView: FailingComponent });

    fireEvent.press(screen.getByRole('button', { name: /^Lisbon trip/ }));
    fireEvent.press(await screen.findByRole('button', { name: 'Go to Library' }));

    expect(await screen.findByRole('button', { name: /^Lisbon trip, PDF/ })).toBeOnTheScreen();
    expect(services.crashReporter.calls).toMatchObject([
      { error: { className: 'TypeError' }, context: { operation: 'render' } },
    ]);
    expect(JSON.stringify(services.crashReporter.calls)).not.toContain('Lisbon');
  });
});

describe('an unknown link', () => {
  it('leads to the Library', async () => {
    await renderApp(getServices(), '/unknown/route');

    fireEvent.press(screen.getByRole('button', { name: 'Go to Library' }));

    expect(await screen.findByText('Keep a chat for good')).toBeOnTheScreen();
  });
});
