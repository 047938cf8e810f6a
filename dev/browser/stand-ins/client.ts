import type { StoragePath } from '../../../src/services/file-system';
import { decodeJson, encodeJson, PROFILE_ID_KEY, URL_PREFIX } from '../protocol';
import type { Procedures } from '../server/procedures';

const profileId = localStorage.getItem(PROFILE_ID_KEY) ?? crypto.randomUUID();
localStorage.setItem(PROFILE_ID_KEY, profileId);

export function getServerUrl(action: 'call' | 'upload' | 'file' | 'viewer', argument: string): string {
  const encodedArgument = argument.split('/').map(encodeURIComponent).join('/');
  return `${location.origin}${URL_PREFIX}${profileId}/${action}/${encodedArgument}`;
}

async function postRequest(url: string, body: BodyInit): Promise<string> {
  const response = await fetch(url, { method: 'POST', body });
  if (!response.ok) throw new Error(await response.text());
  return response.text();
}

export async function uploadFile(file: File, destination: StoragePath): Promise<void> {
  await postRequest(getServerUrl('upload', destination), file);
}

/** Each property calls the server's procedure of the same name. */
export const server = new Proxy({} as Procedures, {
  get:
    (_target, name: string) =>
    async (...parameters: unknown[]) =>
      decodeJson(await postRequest(getServerUrl('call', name), encodeJson(parameters))),
});
