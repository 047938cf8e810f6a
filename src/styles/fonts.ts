import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_600SemiBold_Italic } from '@expo-google-fonts/inter/600SemiBold_Italic';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansHebrew_400Regular } from '@expo-google-fonts/noto-sans-hebrew/400Regular';
import { NotoSansHebrew_700Bold } from '@expo-google-fonts/noto-sans-hebrew/700Bold';
import { NotoSansMono_400Regular } from '@expo-google-fonts/noto-sans-mono/400Regular';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

const TEXT_FONTS = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_600SemiBold_Italic,
  Inter_700Bold,
  NotoSansArabic_400Regular,
  NotoSansArabic_700Bold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_700Bold,
  NotoSansHebrew_400Regular,
  NotoSansHebrew_700Bold,
  NotoSansMono_400Regular,
  NotoSansThai_400Regular,
  NotoSansThai_700Bold,
};

/** The fonts of the app's own screens, keyed by family name. They load behind the splash screen. */
export const APP_FONTS = { ...TEXT_FONTS, ...Ionicons.font };

type FontFamily = keyof typeof TEXT_FONTS;

export interface Typeface {
  regular: FontFamily;
  bold: FontFamily;
  /** Absent for a script without italics. */
  italic?: { regular: FontFamily; bold: FontFamily };
  /** The line height that clips no mark, as a multiple of the font size. */
  lineHeightRatio: number;
}

export const MONO_FONT_FAMILY: FontFamily = 'NotoSansMono_400Regular';

const INTER: Typeface = {
  regular: 'Inter_400Regular',
  bold: 'Inter_600SemiBold',
  italic: { regular: 'Inter_400Regular_Italic', bold: 'Inter_600SemiBold_Italic' },
  lineHeightRatio: 1.38,
};

const SCRIPT_TYPEFACES: [RegExp, Typeface][] = [
  [/[\u0600-\u06ff]/, { regular: 'NotoSansArabic_400Regular', bold: 'NotoSansArabic_700Bold', lineHeightRatio: 1.75 }],
  [/[\u0590-\u05ff]/, { regular: 'NotoSansHebrew_400Regular', bold: 'NotoSansHebrew_700Bold', lineHeightRatio: 1.4 }],
  [
    /[\u0904-\u0939]/,
    { regular: 'NotoSansDevanagari_400Regular', bold: 'NotoSansDevanagari_700Bold', lineHeightRatio: 1.6 },
  ],
  [/[\u0e01-\u0e2e]/, { regular: 'NotoSansThai_400Regular', bold: 'NotoSansThai_700Bold', lineHeightRatio: 1.6 }],
];

/** A custom family has no fallback chain, so a text gets one typeface. The system draws the characters that it lacks. */
export function selectTypeface(text: string): Typeface {
  return SCRIPT_TYPEFACES.find(([pattern]) => pattern.test(text))?.[1] ?? INTER;
}
