import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { InsetCard } from './card';
import { FormField, type FormFieldProps } from './form-field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface PickerFieldProps extends FormFieldProps {
  placeholder?: string;
  disabled?: boolean;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

interface PickerTriggerProps {
  icon: LucideIcon;
  valueText: string | undefined;
  onOpen: () => void;
  /** The sheet that the field opens. */
  children: ReactNode;
}

/** The field of SelectField and DateField: it shows a value and opens a sheet. */
export function PickerField({
  icon,
  valueText,
  placeholder = 'Choose',
  disabled,
  onOpen,
  onClear,
  children,
  ...fieldProps
}: PickerFieldProps & PickerTriggerProps): ReactNode {
  const { label, error, hint } = fieldProps;
  const isClearable = onClear !== undefined && Boolean(valueText) && !disabled;
  return (
    <FormField {...fieldProps}>
      <InsetCard
        className={mergeClassNames(
          'flex-row items-center p-0',
          error && 'border-destructive',
          disabled && 'opacity-60',
        )}
      >
        <Pressable
          role="button"
          aria-label={`${label}: ${valueText || placeholder}`}
          accessibilityHint={error ?? hint}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onOpen();
          }}
          className="min-h-[46px] flex-1 flex-row items-center gap-2 rounded-field py-2.5 pl-3.5 pr-3 active:opacity-60"
        >
          <Text tone={valueText ? 'default' : 'muted'} className="flex-1 text-[15px]">
            {valueText || placeholder}
          </Text>
          {!isClearable && <Icon icon={icon} tone="muted" />}
        </Pressable>
        {isClearable && (
          <IconButton
            variant="plain"
            tone="muted"
            icon={X}
            label={`Clear ${label}`}
            onPress={onClear}
          />
        )}
      </InsetCard>
      {children}
    </FormField>
  );
}
