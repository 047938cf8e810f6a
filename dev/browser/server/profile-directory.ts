import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

export function getProfileDirectory(profileId: string): string {
  if (!/^[\w-]+$/.test(profileId)) throw new Error(`profileId "${profileId}" is not a UUID`);
  return path.join(tmpdir(), `chatfolio-preview-${userInfo().username}`, profileId);
}
