import { fromByteArray, toByteArray } from 'base64-js';

/** Requests have the form `/preview/<profileId>/<call|upload|file|viewer>/<argument>`. */
export const URL_PREFIX = '/preview/';

/** Each browser profile has its own storage, as each phone has. */
export const PROFILE_ID_KEY = 'profileId';

/** Holds what the stand-in picker returned, in the role of the system's copies. */
export const INBOX_DIRECTORY = 'cache/inbox';

export function encodeJson(value: unknown): string {
  return JSON.stringify(value ?? null, (_key, item) =>
    item instanceof Uint8Array ? { base64Bytes: fromByteArray(item) } : item,
  );
}

export function decodeJson(json: string) {
  return JSON.parse(json, (_key, item) =>
    typeof item?.base64Bytes === 'string' ? toByteArray(item.base64Bytes) : item,
  );
}
