import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Text } from './text';

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. Wrap the control in FormField for a visible label. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  invalid?: boolean;
  disabled?: boolean;
}

/** A choice of one among two to five short options. A null `value` selects none. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  invalid,
  disabled,
}: SegmentedControlProps<Value>): ReactNode {
  // With large text, a word does not fit in a quarter of a phone's width.
  const widthClassName = options.length === 4 ? 'shrink grow' : 'flex-1';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      aria-invalid={invalid}
      className={mergeClassNames(
        'flex-row rounded-field border border-border bg-input p-px',
        invalid && 'border-destructive bg-destructive-tint',
        disabled && 'opacity-60',
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={label}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              'min-h-11 rounded-field p-0.5 active:opacity-70',
              widthClassName,
            )}
          >
            <View
              className={mergeClassNames(
                'grow justify-center rounded-[11px] p-1',
                isSelected ? 'bg-primary' : 'bg-transparent',
              )}
            >
              <Text
                variant="label"
                tone={isSelected ? 'inverse' : 'muted'}
                maxFontSizeMultiplier={1.4}
                className={mergeClassNames('text-center', !isSelected && 'font-semibold')}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

export const SCORE_OPTIONS = [1, 2, 3, 4, 5].map((score) => ({
  value: score,
  label: String(score),
}));

/** A score from 1 to 5. */
export function ScorePicker(props: Omit<SegmentedControlProps<number>, 'options'>): ReactNode {
  return <SegmentedControl {...props} options={SCORE_OPTIONS} />;
}
