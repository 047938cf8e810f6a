import type { ExportOptions } from '../../core/exporter/export-options';

/** The props of every section and sheet that edits the options. */
export interface OptionsProps {
  options: ExportOptions;
  onChange(changes: Partial<ExportOptions>): void;
}
