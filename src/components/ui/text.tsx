import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { TEXT_CLASS_NAMES, type ContentTone } from '@/lib/theme/tones';

const VARIANT_CLASS_NAMES = {
  display: 'font-extrabold text-[30px] leading-[38px] tracking-[-0.5px]',
  title: 'font-extrabold text-[24px] leading-[30px] tracking-[-0.3px]',
  heading: 'font-bold text-[19px] leading-[25px]',
  section: 'font-bold text-[17px] leading-[23px]',
  rowTitle: 'font-bold text-[15px] leading-[20px]',
  body: 'font-medium text-[14px] leading-[20px]',
  strong: 'font-bold text-[14px] leading-[20px]',
  label: 'font-bold text-[13px] leading-[18px]',
  secondary: 'font-medium text-[13px] leading-[18px] text-muted-foreground',
  caption: 'font-medium text-[12px] leading-[16px] text-muted-foreground',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  tone?: ContentTone;
}

/** Text in the app's type scale. `secondary` and `caption` are muted unless `tone` is set. */
export function Text({ variant = 'body', tone, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={mergeClassNames(
        'text-foreground',
        VARIANT_CLASS_NAMES[variant],
        tone && TEXT_CLASS_NAMES[tone],
        className,
      )}
      {...props}
    />
  );
}
