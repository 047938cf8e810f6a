import { createWriteStream, mkdirSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import send from 'send';

import { createNodeServices, type NodeServices } from '../../node/create-node-services';
import { decodeJson, encodeJson, URL_PREFIX } from '../protocol';
import { createProcedures } from './procedures';
import { getProfileDirectory } from './profile-directory';

const GENERATED_ASSETS_DIRECTORY = path.join(__dirname, '../../../assets/generated');
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const servicesByProfileId = new Map<string, NodeServices>();

function getProfileServices(profileId: string): NodeServices {
  const directory = getProfileDirectory(profileId);
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  const services = servicesByProfileId.get(profileId) ?? createNodeServices(directory);
  servicesByProfileId.set(profileId, services);
  return services;
}

function isSameOriginRequest({ headers }: IncomingMessage): boolean {
  return LOOPBACK_HOST.test(headers.host ?? '') && headers['sec-fetch-site'] === 'same-origin';
}

async function callProcedure(services: NodeServices, name: string, parameters: unknown[]): Promise<unknown> {
  const procedure = new Map(Object.entries(createProcedures(services))).get(name);
  if (!procedure) throw new Error(`name "${name}" is not a procedure`);
  return Reflect.apply(procedure, undefined, parameters);
}

async function sendResponse(request: IncomingMessage, response: ServerResponse, urlPath: string): Promise<void> {
  const [profileId = '', action, ...segments] = urlPath.split('/');
  const services = getProfileServices(profileId);
  const argument = segments.join('/');

  if (action === 'call') {
    response.end(encodeJson(await callProcedure(services, argument, decodeJson(await text(request)))));
  } else if (action === 'upload') {
    await pipeline(request, createWriteStream(await services.root.prepareOutputPath(decodeURIComponent(argument))));
    response.end();
  } else {
    const root = action === 'viewer' ? GENERATED_ASSETS_DIRECTORY : services.root.directory;
    send(request, argument, { root, dotfiles: 'allow' }).pipe(response);
  }
}

/** Serves the Node services to the browser preview, and passes every other request to `next`. */
export function handlePreviewRequest(request: IncomingMessage, response: ServerResponse, next: () => void): void {
  if (!request.url?.startsWith(URL_PREFIX)) return next();
  if (!isSameOriginRequest(request)) return void response.writeHead(403).end('The request is not same-origin');

  sendResponse(request, response, request.url.slice(URL_PREFIX.length)).catch((error) =>
    response.writeHead(500).end(String(error)),
  );
}
