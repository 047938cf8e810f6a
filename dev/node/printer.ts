import { rm, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import type { Printer, PrintRequest } from '../../src/services/rendering';
import { connectToChromium, type DevToolsConnection } from './devtools-connection';
import type { StorageRoot } from './storage-root';

const POINTS_PER_INCH = 72;
const NO_MARGINS = { marginTop: 0, marginRight: 0, marginBottom: 0, marginLeft: 0 };

/** Chromium would otherwise lay the document out for the screen before and after printing it. */
const SKIP_SCREEN_LAYOUT = '<!doctype html><style media="screen">:root { display: none; }</style>';

export interface NodePrinter extends Printer {
  close(): Promise<void>;
}

interface Tab {
  connection: DevToolsConnection;
  sessionId: string;
}

async function openTab(connection: DevToolsConnection): Promise<Tab> {
  const { send } = connection;
  const { targetId } = await send<{ targetId: string }>('Target.createTarget', { url: 'about:blank' });
  const { sessionId } = await send<{ sessionId: string }>('Target.attachToTarget', { targetId, flatten: true });
  await send('Emulation.setScriptExecutionDisabled', { value: true }, sessionId);
  await send('Page.enable', {}, sessionId);
  await send('Page.setLifecycleEventsEnabled', { enabled: true }, sessionId);
  return { connection, sessionId };
}

/** Waits for the load event of this navigation, not for a late one of the tab's previous document. */
async function loadFile({ connection, sessionId }: Tab, filePath: string): Promise<void> {
  const events = connection.listenToEvents<{ name: string; loaderId: string }>('Page.lifecycleEvent', sessionId);
  const url = pathToFileURL(filePath).href;
  const navigation = await connection.send<{ loaderId: string; errorText?: string }>(
    'Page.navigate',
    { url },
    sessionId,
  );
  if (navigation.errorText) throw new Error(`loading "${filePath}" failed: ${navigation.errorText}`);
  for await (const [event] of events) {
    if (event?.name === 'load' && event.loaderId === navigation.loaderId) return;
  }
}

async function printTab({ connection, sessionId }: Tab, { widthPt, heightPt }: PrintRequest): Promise<Buffer> {
  const paperSize = { paperWidth: widthPt / POINTS_PER_INCH, paperHeight: heightPt / POINTS_PER_INCH };
  const options = { ...paperSize, ...NO_MARGINS, generateTaggedPDF: false };
  const { data } = await connection.send<{ data: string }>('Page.printToPDF', options, sessionId);
  // Without a collection the renderer keeps the documents of many earlier prints.
  await connection.send('HeapProfiler.collectGarbage', {}, sessionId);
  return Buffer.from(data, 'base64');
}

/**
 * Prints with Chromium, which starts at the first call. JavaScript is off, as in expo-print on Android. Playwright is
 * not used: it receives every `data:` URI twice as network events, which doubles the memory of an export with photos.
 */
export function createNodePrinter(root: StorageRoot): NodePrinter {
  let connection: DevToolsConnection | null = null;
  /** Opening a tab costs more than printing a small chunk. */
  let idleTabs: Tab[] = [];

  async function close() {
    const openConnection = connection;
    connection = null;
    idleTabs = [];
    await openConnection?.close();
  }

  async function printToFile(request: PrintRequest, outputPath: string) {
    const currentConnection = (connection ??= connectToChromium());
    const pdfPath = await root.prepareOutputPath(outputPath);
    const htmlPath = `${pdfPath}.html`;
    try {
      const tab = idleTabs.pop() ?? (await openTab(currentConnection));
      await writeFile(htmlPath, [SKIP_SCREEN_LAYOUT, request.html]);
      await loadFile(tab, htmlPath);
      await writeFile(pdfPath, await printTab(tab, request));
      if (connection === tab.connection) idleTabs.push(tab);
    } catch (error) {
      // The next call starts a new Chromium.
      if (connection === currentConnection) await close();
      throw error;
    } finally {
      await rm(htmlPath, { force: true });
    }
  }

  return { printToFile, close };
}
