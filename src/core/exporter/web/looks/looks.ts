import type { WebLook } from '../../export-options';
import { BUBBLES_LOOK } from './bubbles';
import { DARK_LOOK } from './dark';
import { ELEGANT_LOOK } from './elegant';
import { IOS_LOOK } from './ios';
import type { Look } from './look';
import { TABLE_LOOK } from './table';

export const LOOKS: Record<WebLook, Look> = {
  bubbles: BUBBLES_LOOK,
  table: TABLE_LOOK,
  elegant: ELEGANT_LOOK,
  dark: DARK_LOOK,
  ios: IOS_LOOK,
};
