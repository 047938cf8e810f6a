export interface ImportProgress {
  stage: 'copying' | 'extracting' | 'reading';
  /** From 0 to 1, within `stage`. */
  fraction: number;
  /** The transcript lines read so far. */
  lineCount: number;
  /** The media files found so far. */
  mediaCount: number;
}
