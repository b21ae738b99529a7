import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { containsWords } from '@/lib/text';

import { Button } from './button';
import { CheckboxRow } from './checkbox-row';
import { Icon } from './icon';
import { PRESSABLE_ROW_CLASS_NAME, RowContent } from './list-row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionsProps<Value> {
  options: readonly SelectOption<Value>[];
  /** Shown when `options` is empty. */
  emptyMessage?: string;
}

export interface SingleSelectionProps<Value> extends OptionsProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export interface MultiSelectionProps<Value> extends OptionsProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

interface SelectSheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
}

interface OptionListProps<Value> extends OptionsProps<Value> {
  renderOption: (option: SelectOption<Value>) => ReactElement;
}

function matchesSearch(option: SelectOption<unknown>, searchText: string): boolean {
  return containsWords(`${option.label} ${option.description ?? ''}`, searchText);
}

function OptionList<Value extends string | number>({
  options,
  emptyMessage = 'There is nothing to choose from yet.',
  renderOption,
}: OptionListProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');

  if (options.length < MIN_SEARCHABLE_OPTION_COUNT) {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="px-2 pb-3">
        {options.map((option) => (
          <View key={option.value}>{renderOption(option)}</View>
        ))}
        {options.length === 0 && (
          <Text tone="muted" className="p-8 text-center">
            {emptyMessage}
          </Text>
        )}
      </ScrollView>
    );
  }

  return (
    <View className="h-[520px] shrink">
      <SearchField
        placeholder="Search"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 my-2"
      />
      <FlashList
        data={options.filter((option) => matchesSearch(option, searchText))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <Text tone="muted" className="p-8 text-center">
            Nothing matches “{searchText.trim()}”. Try fewer letters.
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 12 }}
      />
    </View>
  );
}

/** A sheet that picks one option and closes. A long list is searchable. */
export function SelectSheet<Value extends string | number>({
  value,
  onChange,
  options,
  emptyMessage,
  ...sheetProps
}: SelectSheetProps & SingleSelectionProps<Value>): ReactNode {
  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onChange(option.value);
          sheetProps.onClose();
        }}
        className={mergeClassNames(
          PRESSABLE_ROW_CLASS_NAME,
          'rounded-field px-2',
          isSelected && 'bg-input',
        )}
      >
        <RowContent
          title={option.label}
          subtitle={option.description}
          trailing={isSelected && <Icon icon={Check} tone="primary" />}
        />
      </Pressable>
    );
  }

  return (
    <Sheet {...sheetProps} scrollable={false}>
      <OptionList options={options} emptyMessage={emptyMessage} renderOption={renderOption} />
    </Sheet>
  );
}

/** A sheet that toggles any number of options. A long list is searchable. */
export function MultiSelectSheet<Value extends string | number>({
  value,
  onChange,
  options,
  emptyMessage,
  ...sheetProps
}: SelectSheetProps & MultiSelectionProps<Value>): ReactNode {
  function renderOption(option: SelectOption<Value>): ReactElement {
    const otherValues = value.filter((selectedValue) => selectedValue !== option.value);
    return (
      <CheckboxRow
        title={option.label}
        subtitle={option.description}
        checked={value.includes(option.value)}
        onChange={(checked) => onChange(checked ? [...otherValues, option.value] : otherValues)}
        className="rounded-field px-2"
      />
    );
  }

  return (
    <Sheet
      {...sheetProps}
      scrollable={false}
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
    >
      <OptionList options={options} emptyMessage={emptyMessage} renderOption={renderOption} />
    </Sheet>
  );
}
