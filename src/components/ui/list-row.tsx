import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useTextColumnStyle } from '@/hooks/use-text-column';
import { mergeClassNames } from '@/lib/class-names';
import type { Tone } from '@/lib/theme/tones';

import { Icon, IconTile } from './icon';
import { Text } from './text';

const ROW_CLASS_NAME = 'min-h-[52px] justify-center gap-2 px-3.5 py-[11px]';

/** A group clips its rows, so the focus outline is drawn inside the row. */
export const PRESSABLE_ROW_CLASS_NAME = `${ROW_CLASS_NAME} active:bg-primary-tint web:focus-visible:rounded-card web:focus-visible:-outline-offset-2`;

export interface RowContentProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A badge or value. A button goes in ListRow's `action`. */
  trailing?: ReactNode;
  /** Lifts the limit of three lines, for a title that no other screen shows whole. */
  showsFullTitle?: boolean;
}

/** The title, subtitle and side slots that all rows share. */
export function RowContent({
  title,
  subtitle,
  leading,
  trailing,
  showsFullTitle,
}: RowContentProps): ReactNode {
  'use memo';
  const columnStyle = useTextColumnStyle(96);
  return (
    <View className="flex-row items-center gap-2.5">
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <View className="min-w-32" style={columnStyle}>
          <Text variant="rowTitle" numberOfLines={showsFullTitle ? undefined : 3}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {trailing ? <View className="max-w-[70%] items-end">{trailing}</View> : null}
      </View>
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** A separate button at the end of the row. */
  action?: ReactNode;
  /** Marks the row whose detail is open beside the list. */
  selected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  /** Full-width content below the title, such as a progress bar. */
  children?: ReactNode;
}

/** A row of a ListGroup. With `onPress` it is a button. */
export function ListRow({
  onPress,
  action,
  selected,
  disabled,
  accessibilityLabel,
  children,
  ...contentProps
}: ListRowProps): ReactNode {
  'use memo';
  const content = (
    <>
      <RowContent {...contentProps} />
      {children}
    </>
  );
  return (
    <View className={mergeClassNames('flex-row items-center', selected && 'bg-primary-tint/50')}>
      {selected && <View className="absolute bottom-2 top-2 w-1 rounded-r-full bg-primary" />}
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          aria-current={selected}
          accessibilityState={{ selected }}
          disabled={disabled}
          onPress={onPress}
          className={mergeClassNames(PRESSABLE_ROW_CLASS_NAME, 'flex-1', disabled && 'opacity-45')}
        >
          {content}
        </Pressable>
      ) : (
        <View className={mergeClassNames(ROW_CLASS_NAME, 'flex-1')}>{content}</View>
      )}
      {action ? <View className="flex-row items-center py-2 pr-3.5">{action}</View> : null}
    </View>
  );
}

interface SettingsRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'onPress' | 'action' | 'disabled'
> {
  icon: LucideIcon;
  tone?: Tone;
  value?: string;
  /** What a press does, such as "Replace". It is drawn as a link, instead of the chevron. */
  actionLabel?: string;
}

/** A row with an icon tile, an optional value and, when it opens something, a chevron. */
export function SettingsRow({
  icon,
  tone,
  value,
  actionLabel,
  ...rowProps
}: SettingsRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      showsFullTitle
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <View className="max-w-full flex-row items-center gap-1">
          {value ? (
            <Text variant="secondary" numberOfLines={2} className="shrink text-right">
              {value}
            </Text>
          ) : null}
          {actionLabel ? (
            <Text variant="label" tone="primary">
              {actionLabel}
            </Text>
          ) : null}
          {rowProps.onPress && !actionLabel && <Icon icon={ChevronRight} tone="muted" size={18} />}
        </View>
      }
    />
  );
}

/** A label and its value. A value too long for the line moves below the label. */
export function DetailRow({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 px-3.5 py-3">
      <Text variant="secondary" className="max-w-full">
        {label}
      </Text>
      <Text variant="strong" selectable className="max-w-full">
        {value}
      </Text>
    </View>
  );
}
