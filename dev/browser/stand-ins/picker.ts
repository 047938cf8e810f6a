import { getLastSegment } from '../../../src/core/storage-paths';
import type { ImportSource, IncomingShares, SourcePicker } from '../../../src/services/import-sources';
import { INBOX_DIRECTORY } from '../protocol';
import { server, uploadFile } from './client';

/** The elements are in `public/index.html`. */
function getElement<Type extends HTMLElement>(selector: string): Type {
  const element = document.querySelector<Type>(selector);
  if (!element) throw new Error(`selector "${selector}" matches no element`);
  return element;
}

async function uploadSelection(input: HTMLInputElement): Promise<ImportSource> {
  const directory = `${INBOX_DIRECTORY}/${crypto.randomUUID()}`;
  const selectedFiles = [...(input.files ?? [])];
  input.value = '';

  const files = [];
  for (const file of selectedFiles) {
    const uri = `${directory}/${file.webkitRelativePath || file.name}`;
    await uploadFile(file, uri);
    files.push({ uri, name: file.name, bytes: file.size });
  }

  const name = selectedFiles[0]?.webkitRelativePath.split('/')[0];
  return name ? { kind: 'directory', uri: `${directory}/${name}`, name } : { kind: 'files', files };
}

async function createSampleSource(sampleId: string): Promise<ImportSource> {
  const uri = await server.writeSample(sampleId);
  const name = getLastSegment(uri);
  const info = await server.getInfo(uri);
  return info?.isDirectory
    ? { kind: 'directory', uri, name }
    : { kind: 'files', files: [{ uri, name, bytes: info?.bytes ?? null }] };
}

function createSampleButton(title: string, description: string, onClick: () => void): HTMLButtonElement {
  const button = Object.assign(document.createElement('button'), { onclick: onClick });
  button.append(title, Object.assign(document.createElement('small'), { textContent: description }));
  return button;
}

async function showPicker(isDirectory: boolean): Promise<ImportSource | null> {
  const dialog = getElement<HTMLDialogElement>('#picker');
  const input = getElement<HTMLInputElement>('#picker input');
  const samples = isDirectory ? [] : await server.listSamples();

  return new Promise((resolve) => {
    function resolveSource(source: Promise<ImportSource>) {
      resolve(source);
      dialog.close();
    }
    getElement('#picker div').replaceChildren(
      ...samples.map(({ id, title, description }) =>
        createSampleButton(title, description, () => resolveSource(createSampleSource(id))),
      ),
    );
    input.webkitdirectory = isDirectory;
    input.onchange = () => resolveSource(uploadSelection(input));
    dialog.onclose = () => resolve(null);
    dialog.showModal();
  });
}

export const browserPicker: SourcePicker = {
  pickFiles: () => showPicker(false),
  pickDirectory: () => showPicker(true),
};

export const browserIncomingShares: IncomingShares = {
  subscribe(listener) {
    const input = getElement<HTMLInputElement>('#share input');
    input.onchange = async () => listener(await uploadSelection(input));
    return () => (input.onchange = null);
  },
};
