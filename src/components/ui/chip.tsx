import type { LucideIcon } from 'lucide-react-native';
import { memo, useCallback, useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  ScrollView,
  View,
  type PressableProps,
  type ScrollViewInstance,
  type ViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useWideLayout } from '@/hooks/use-wide-layout';
import { mergeClassNames } from '@/lib/class-names';
import { formatNumber } from '@/lib/text';

import { Icon } from './icon';
import { Text } from './text';

/** Leaves the chip before the selected one in view. */
const SELECTED_CHIP_INSET = 120;

interface ChipProps extends Omit<PressableProps, 'children' | 'className'> {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  selected?: boolean;
}

/** A compact button, or a radio when `selected` is set. Pass `role="checkbox"` for a toggle. */
export function Chip({ label, icon, trailingIcon, selected, ...props }: ChipProps): ReactNode {
  const tone = selected ? 'inverse' : 'default';
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      className={mergeClassNames(
        'max-w-full rounded-field py-[3px] active:opacity-70 web:focus-visible:outline-offset-0',
        props.disabled && 'opacity-45',
      )}
      {...props}
    >
      <View
        className={mergeClassNames(
          'min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-xl border px-[13px] py-1.5',
          selected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink font-semibold">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={16} />}
      </View>
    </Pressable>
  );
}

interface ChipRowProps extends Omit<ViewProps, 'className'> {
  /** Scrolls sideways to the screen's edges on a phone, instead of wrapping. */
  scrollable?: boolean;
  scrollViewRef?: Ref<ScrollViewInstance>;
}

/** Lays out chips in rows that wrap. */
export function ChipRow({ scrollable, scrollViewRef, ...props }: ChipRowProps): ReactNode {
  const isWide = useWideLayout();
  if (!scrollable) return <View className="flex-row flex-wrap gap-x-2 gap-y-0.5" {...props} />;

  // A mouse cannot drag a row sideways, so a wide row wraps. The ScrollView stays, to keep state.
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerStyle={isWide && { width: '100%' }}
    >
      <View
        className={mergeClassNames(
          'flex-row gap-x-2 gap-y-0.5 px-4 py-0.5',
          isWide && 'flex-1 flex-wrap',
        )}
        {...props}
      />
    </ScrollView>
  );
}

interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface FilterChipProps<Value> extends FilterOption<Value> {
  selected: boolean;
  onSelect(value: Value): void;
  onOffsetChange(value: Value, offset: number): void;
}

const FilterChip = memo(function FilterChip({
  value,
  label,
  count,
  selected,
  onSelect,
  onOffsetChange,
}: FilterChipProps<unknown>): ReactNode {
  return (
    <Chip
      label={count === undefined ? label : `${label} ${formatNumber(count)}`}
      selected={selected}
      onPress={() => onSelect(value)}
      onLayout={({ nativeEvent }) => onOffsetChange(value, nativeEvent.layout.x)}
    />
  );
});

interface FilterChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly FilterOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A scrolling row of exclusive filters, each with an optional count. */
export function FilterChips<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  'use memo';
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [chipOffsets, setChipOffsets] = useState<ReadonlyMap<Value, number>>(new Map());
  const selectedOffset = chipOffsets.get(value) ?? 0;
  const animated = !useReducedMotion();
  const setChipOffset = useCallback((chipValue: Value, offset: number) => {
    setChipOffsets((offsets) => new Map(offsets).set(chipValue, offset));
  }, []);

  // A link can select a chip that is off the screen.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedOffset - SELECTED_CHIP_INSET, 0),
      animated,
    });
  }, [selectedOffset, animated]);

  return (
    <ChipRow scrollable scrollViewRef={scrollViewRef} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <FilterChip
          key={String(option.value)}
          {...option}
          selected={option.value === value}
          onSelect={onChange}
          onOffsetChange={setChipOffset}
        />
      ))}
    </ChipRow>
  );
}
