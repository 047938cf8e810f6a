export interface FontFace {
  /** The argument of `FontAssets.readFontBase64`. */
  id: string;
  bytes: number;
  weight: number;
  isItalic: boolean;
}

/** The part of a family that covers some characters. Of two slices that cover a character, a browser uses the later. */
export interface FontSlice {
  /** Hexadecimal code points in ascending order, such as `20-7e,a0`. */
  ranges: string;
  faces: FontFace[];
}

export type Typeface = 'sans' | 'serif' | 'mono';
