import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-inter-bold text-[30px] leading-[38px] tracking-[-0.5px]',
  title: 'font-inter-bold text-[20px] leading-[26px]',
  headline: 'font-inter-semibold text-[17px] leading-[22px]',
  body: 'font-inter text-[15px] leading-[21px]',
  bodyMedium: 'font-inter-medium text-[15px] leading-[21px]',
  bodyStrong: 'font-inter-semibold text-[15px] leading-[21px]',
  caption: 'font-inter text-[13px] leading-[18px]',
  captionStrong: 'font-inter-semibold text-[13px] leading-[18px]',
  small: 'font-inter text-[11px] leading-[15px]',
  smallStrong: 'font-inter-semibold text-[11px] leading-[15px]',
};

const TONE_CLASSES = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  background: 'text-background',
  danger: 'text-danger',
  warning: 'text-warning',
};

export type TextTone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: TextTone;
}

/** The system's text size applies up to this factor. */
export const MAX_FONT_SCALE = 2;

export function AppText({ variant = 'body', tone = 'text', className = '', ...textProps }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}
