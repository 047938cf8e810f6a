import type { ExportPlatform } from '../chat/model';
import type { TranscriptRecord } from './record';

/** A web export has the iPhone's header, so only the file as a whole can show `isWebExport`. */
export function getPlatform({ header: { hour } }: TranscriptRecord, isWebExport: boolean): ExportPlatform {
  if (hour.family === 'dash') return 'android';
  const isCopiedFromWeb = hour.family === 'bracket' && hour.isBeforeDate && !hour.hasSeconds;
  return isWebExport || isCopiedFromWeb ? 'web' : 'ios';
}
