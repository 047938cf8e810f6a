import type { Segment } from '.';
import { PAPERS, type Paper } from '../../core/exporter/export-options';
import type { Clock } from '../../core/format/dates';

export const CLOCK_SEGMENTS: Segment<Clock>[] = [
  { value: 'h12', label: '12-hour' },
  { value: 'h24', label: '24-hour' },
];

export const PAPER_SEGMENTS: Segment<Paper>[] = PAPERS.map((paper) => ({ value: paper, label: paper }));
