import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createImportSource } from '../../dev/node/source-reader';
import type { SampleOptions } from '../../dev/samples/model';
import { writeSampleExport } from '../../dev/samples/write-sample-export';
import type { ImportSource } from '../../src/services/import-sources';
import type { TestServices } from './create-test-services';
import { writeEdgeCaseExport } from './edge-case-export';
import { renderApp } from './render-app';

/** Renders the app, shares `source` to it, and waits for the first row of the Preview. */
export async function renderChat(services: TestServices, source: ImportSource): Promise<void> {
  await renderApp(services);
  act(() => services.deliverShare(source));
  await screen.findByTestId('message-0');
}

export async function renderSampleChat(services: TestServices, options: Partial<SampleOptions>): Promise<void> {
  const exportPath = await writeSampleExport(
    { container: 'directory', photoEdgePx: 80, ...options },
    services.root.resolvePath('sample'),
  );
  await renderChat(services, createImportSource(exportPath));
}

export async function renderEdgeCaseChat(services: TestServices): Promise<void> {
  const directory = services.root.resolvePath('edge-cases');
  await writeEdgeCaseExport(directory);
  await renderChat(services, createImportSource(directory));
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function searchChat(query: string): Promise<void> {
  if (!screen.queryByLabelText('Search this chat')) await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search this chat'), query);
}
