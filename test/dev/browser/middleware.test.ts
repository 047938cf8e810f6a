import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { handlePreviewRequest } from '../../../dev/browser/server/middleware';
import { getProfileDirectory } from '../../../dev/browser/server/profile-directory';

const profileId = randomUUID();
const server = createServer((request, response) => handlePreviewRequest(request, response, () => response.end()));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.closeAllConnections();
  server.close();
  rmSync(getProfileDirectory(profileId), { recursive: true, force: true });
});

function listNames(directory: string, fetchSite: string): Promise<Response> {
  const { port } = server.address() as AddressInfo;
  return fetch(`http://127.0.0.1:${port}/preview/${profileId}/call/listNames`, {
    method: 'POST',
    headers: { 'sec-fetch-site': fetchSite },
    body: JSON.stringify([directory]),
  });
}

it('answers a call from the preview page', async () => {
  const response = await listNames('cache', 'same-origin');

  expect(await response.json()).toEqual([]);
});

it('refuses a call from another site', async () => {
  const response = await listNames('cache', 'cross-site');

  expect(response.status).toBe(403);
});

it('refuses a path outside the profile directory', async () => {
  const response = await listNames('cache/../..', 'same-origin');

  expect(await response.text()).toContain('is outside rootDirectory');
});
