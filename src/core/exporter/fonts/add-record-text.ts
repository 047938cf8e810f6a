import type { RecordDetails } from '../document/model';
import type { FontCollector } from './font-collector';

/** Adds the text of `renderRecordFacts`. */
export function addRecordFactText(collector: FontCollector, { sections }: RecordDetails): void {
  for (const { label, value, isCode } of sections.flatMap(({ facts }) => facts)) {
    collector.addText(label);
    collector.addText(value, isCode ? 'mono' : collector.typeface);
  }
}
