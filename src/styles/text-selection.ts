import { Platform, type TextInputProps } from 'react-native';

import type { Colors } from './colors';

/** iOS makes the highlight translucent itself. Android draws `selectionColor` as given, which would obscure the text. */
export function getSelectionProps({ accent }: Colors): TextInputProps {
  return Platform.OS === 'android'
    ? { selectionColor: `${accent}4D`, cursorColor: accent, selectionHandleColor: accent }
    : { selectionColor: accent };
}
