import type { CalendarDate, MediaType } from '../chat/model';
import type { Clock } from '../format/dates';

export const EXPORT_FORMATS = ['pdf', 'web'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const PDF_LAYOUTS = ['bubbles', 'twoColumn', 'table'] as const;
export type PdfLayout = (typeof PDF_LAYOUTS)[number];

export const PAPERS = ['A4', 'Letter', 'Legal'] as const;
export type Paper = (typeof PAPERS)[number];

export const WEB_LOOKS = ['bubbles', 'table', 'elegant', 'dark', 'ios'] as const;
export type WebLook = (typeof WEB_LOOKS)[number];

export const MESSAGE_ORDERS = ['asc', 'desc'] as const;
export type MessageOrder = (typeof MESSAGE_ORDERS)[number];

export const MIN_TEXT_SIZE_PT = 8;
export const MAX_TEXT_SIZE_PT = 16;

export interface ExportOptions {
  format: ExportFormat;
  pdfLayout: PdfLayout;
  paper: Paper;
  textSizePt: number;
  mono: boolean;
  cover: boolean;
  webLook: WebLook;
  includePhotos: boolean;
  includeStickers: boolean;
  includeVoice: boolean;
  includeSystem: boolean;
  hideNumbers: boolean;
  /** The numbers that stay visible despite `hideNumbers`, as ASCII digits only. */
  redactionExemptions: string[];
  includeProvenance: boolean;
  /** Null includes everyone. */
  participantIds: string[] | null;
  /** Inclusive. Null is unbounded. */
  from: CalendarDate | null;
  /** Inclusive. Null is unbounded. */
  to: CalendarDate | null;
  order: MessageOrder;
  clock: Clock;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  format: 'pdf',
  pdfLayout: 'bubbles',
  paper: 'A4',
  textSizePt: 11,
  mono: false,
  cover: true,
  webLook: 'bubbles',
  includePhotos: true,
  includeStickers: true,
  includeVoice: true,
  includeSystem: true,
  hideNumbers: false,
  redactionExemptions: [],
  includeProvenance: false,
  participantIds: null,
  from: null,
  to: null,
  order: 'asc',
  clock: 'h24',
};

/** Videos, GIFs, documents and contacts are tiles, which no option leaves out. */
export function isMediaTypeIncluded(type: MediaType, options: ExportOptions): boolean {
  if (type === 'photo') return options.includePhotos;
  if (type === 'sticker') return options.includeStickers;
  return type !== 'voice' || options.includeVoice;
}
