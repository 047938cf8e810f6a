import { z } from 'zod';

import { CLOCKS } from '../format/dates';
import {
  EXPORT_FORMATS,
  MAX_TEXT_SIZE_PT,
  MESSAGE_ORDERS,
  MIN_TEXT_SIZE_PT,
  PAPERS,
  PDF_LAYOUTS,
  WEB_LOOKS,
  type ExportOptions,
} from './export-options';

/** An unknown key is an error, because a misspelt `hideNumbers` would otherwise leave the numbers visible. */
export const exportOptionsSchema = z.strictObject({
  format: z.enum(EXPORT_FORMATS),
  pdfLayout: z.enum(PDF_LAYOUTS),
  paper: z.enum(PAPERS),
  textSizePt: z.int().min(MIN_TEXT_SIZE_PT).max(MAX_TEXT_SIZE_PT),
  mono: z.boolean(),
  cover: z.boolean(),
  webLook: z.enum(WEB_LOOKS),
  includePhotos: z.boolean(),
  includeStickers: z.boolean(),
  includeVoice: z.boolean(),
  includeSystem: z.boolean(),
  hideNumbers: z.boolean(),
  redactionExemptions: z.array(z.string().regex(/^\d+$/, 'expected ASCII digits only')),
  includeProvenance: z.boolean(),
  participantIds: z.array(z.string()).nullable(),
  from: z.iso.date().nullable(),
  to: z.iso.date().nullable(),
  order: z.enum(MESSAGE_ORDERS),
  clock: z.enum(CLOCKS),
}) satisfies z.ZodType<ExportOptions>;
