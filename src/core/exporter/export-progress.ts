export const EXPORT_STAGES = ['filtering', 'embedding', 'rendering'] as const;
export type ExportStage = (typeof EXPORT_STAGES)[number];

export interface ExportProgress {
  stage: ExportStage;
  /** Of the whole export, from 0 to 1. It never decreases. */
  fraction: number;
  /** Counts media files in the stage `embedding`, and messages in the other stages. */
  completedCount: number;
  totalCount: number;
}
