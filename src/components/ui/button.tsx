import { cva, type VariantProps } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { useThemeColors, useThemeShadows } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';
import { CONTENT_COLOR_NAMES, type ContentTone } from '@/lib/theme/tones';

import { Icon } from './icon';
import { Text } from './text';

const getButtonClassName = cva(
  'flex-row items-center justify-center gap-2 py-1.5 active:opacity-70',
  {
    variants: {
      size: {
        regular: 'min-h-[52px] rounded-2xl px-4',
        small: 'min-h-11 rounded-field px-3.5',
      },
      variant: {
        primary: 'bg-primary',
        secondary: 'border border-border bg-card',
        destructive: 'bg-destructive',
        ghost: '',
        link: 'min-h-11 min-w-11 gap-1.5 rounded-lg px-0',
        onGradient: 'bg-white web:focus-visible:outline-white',
      },
    },
  },
);

type ButtonVariants = VariantProps<typeof getButtonClassName>;
type ButtonVariant = NonNullable<ButtonVariants['variant']>;

const CONTENT_TONES: Record<ButtonVariant, ContentTone> = {
  primary: 'inverse',
  secondary: 'default',
  destructive: 'inverse',
  ghost: 'primary',
  link: 'primary',
  onGradient: 'navy',
};

/** A labelled action that a component draws as a button. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  onPress?: () => void;
  variant?: ButtonVariant;
  size?: ButtonVariants['size'];
  /** Overrides the variant's label and icon colour. */
  tone?: ContentTone;
  icon?: LucideIcon;
  loading?: boolean;
}

/** A labelled button. While `loading` it shows a spinner and ignores presses. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  tone = CONTENT_TONES[variant],
  icon,
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  'use memo';
  const colors = useThemeColors();
  const isLink = variant === 'link';
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      onPress={() => onPress?.()}
      aria-busy={loading}
      disabled={disabled || loading}
      className={mergeClassNames(
        getButtonClassName({ size, variant }),
        disabled && 'opacity-45',
        className,
      )}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[CONTENT_COLOR_NAMES[tone]]} />}
      {!loading && icon && <Icon icon={icon} tone={tone} size={isLink ? 16 : 19} />}
      <Text
        variant={isLink ? 'label' : 'rowTitle'}
        tone={tone}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** A screen's main action. Pass it to the screen's `floatingButton` prop. */
export function FloatingButton(action: Action): ReactNode {
  const shadows = useThemeShadows();
  return (
    <Button
      {...action}
      className="min-h-[54px] rounded-card px-5"
      style={{ boxShadow: shadows.glow }}
    />
  );
}
