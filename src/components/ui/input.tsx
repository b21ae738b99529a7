import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';

import { InsetCard } from './card';
import { Icon } from './icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  icon?: LucideIcon;
  trailing?: ReactNode;
  invalid?: boolean;
  inputClassName?: string;
  /** Makes the return key "Next", which calls this and keeps the keyboard open. */
  onNext?: () => void;
  onSubmitEditing?: () => void;
}

/** The recessed text box of TextField and SearchField, without a visible label. */
export function Input({
  icon,
  trailing,
  invalid,
  className,
  inputClassName,
  onNext,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  'use memo';
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InsetCard
      className={mergeClassNames(
        'flex-row items-center p-0',
        isFocused && 'border-primary',
        invalid && 'border-destructive',
        className,
      )}
    >
      {icon && (
        <View className="pointer-events-none absolute left-3.5">
          <Icon icon={icon} tone={isFocused ? 'primary' : 'muted'} size={18} />
        </View>
      )}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors['muted-foreground']}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={mergeClassNames(
          'min-h-[46px] min-w-0 flex-1 px-3.5 py-2.5 font-medium text-[15px] text-foreground',
          icon && 'pl-[42px]',
          props.multiline && 'max-h-48 min-h-[88px] py-3',
          props.editable === false && 'text-muted-foreground',
          inputClassName,
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
        {...props}
      />
      {trailing}
    </InsetCard>
  );
}
