import type { Clock } from '../../format/dates';
import type { ExportDocument } from '../document/model';

export type Arrangement = 'bubbles' | 'rows';

export interface TemplateContext {
  arrangement: Arrangement;
  clock: Clock;
  hasRecordDetails: boolean;
  showsSeconds: boolean;
  /** The element ids of the messages that a quote can link to, by message number. */
  anchorIds: ReadonlyMap<number, string>;
}

export function createTemplateContext(
  { options, recordDetails, hasSeconds }: ExportDocument,
  arrangement: Arrangement,
  anchorIds: ReadonlyMap<number, string> = new Map(),
): TemplateContext {
  const hasRecordDetails = recordDetails !== null;
  return {
    arrangement,
    clock: options.clock,
    hasRecordDetails,
    showsSeconds: hasRecordDetails && hasSeconds,
    anchorIds,
  };
}
