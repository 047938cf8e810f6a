import { View } from 'react-native';

import { useTheme } from '../../contexts/theme-context';
import { getSenderColor } from '../../styles/colors';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface AvatarProps {
  name: string;
  /** A participant's colour. A chat's avatar derives one from `name`. */
  colorIndex?: number;
  size?: number;
  /** Shown when `name` has no letter. */
  icon?: IconName;
}

const FIRST_LETTER_OF_WORD = /(?<![\p{L}\p{M}\p{N}'’])\p{L}/gu;

function getInitials(name: string): string {
  return (name.match(FIRST_LETTER_OF_WORD) ?? []).slice(0, 2).join('\u200C').toUpperCase();
}

export function Avatar({ name, colorIndex = name.length, size = 40, icon = 'person' }: AvatarProps) {
  const { scheme } = useTheme();
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accentSubtle"
      style={{ width: size, height: size }}
    >
      {initials === '' ? (
        <Icon name={icon} size={size * 0.45} />
      ) : (
        <AppText
          variant="bodyStrong"
          allowFontScaling={false}
          style={{ color: getSenderColor(scheme, colorIndex), fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      )}
    </View>
  );
}
