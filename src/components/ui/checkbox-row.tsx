import * as Checkbox from '@rn-primitives/checkbox';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import { PRESSABLE_ROW_CLASS_NAME, RowContent, type RowContentProps } from './list-row';

interface CheckboxRowProps extends Omit<RowContentProps, 'leading'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  className?: string;
}

/** A row that is one checkbox. Outside a ListGroup, pass `className="px-0"`. */
export function CheckboxRow({
  checked,
  onChange,
  disabled,
  className,
  ...contentProps
}: CheckboxRowProps): ReactNode {
  return (
    <Checkbox.Root
      checked={checked}
      onCheckedChange={onChange}
      disabled={disabled}
      className={mergeClassNames(PRESSABLE_ROW_CLASS_NAME, disabled && 'opacity-45', className)}
    >
      <RowContent
        {...contentProps}
        leading={
          <View
            className={mergeClassNames(
              'h-6 w-6 items-center justify-center rounded-lg border-2',
              checked ? 'border-primary bg-primary' : 'border-muted-foreground',
            )}
          >
            {checked && <Icon icon={Check} tone="inverse" size={16} />}
          </View>
        }
      />
    </Checkbox.Root>
  );
}
