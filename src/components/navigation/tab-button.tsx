import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { CountBadge, formatBadgeCount } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePeopleCounts } from '@/hooks/use-people';
import { useQueueSummary } from '@/hooks/use-review-queue';
import { mergeClassNames } from '@/lib/class-names';

import { openTab } from './open-tab';
import type { TabItem } from './tabs';

interface TabButtonProps {
  tab: TabItem;
  selected: boolean;
  href: string;
  className: string;
}

function BaseTabButton({
  tab: { title, icon },
  selected,
  href,
  className,
  badgeCount = 0,
}: TabButtonProps & { badgeCount?: number }): ReactNode {
  const tone = selected ? 'primary' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? `${title}, ${formatBadgeCount(badgeCount)} waiting` : title}
      aria-selected={selected}
      onPress={() => openTab(href)}
      className={mergeClassNames(
        'items-center justify-center gap-0.5 active:opacity-60',
        selected ? 'bg-primary-tint' : 'bg-transparent',
        className,
      )}
    >
      <Icon icon={icon} tone={tone} size={22} />
      <Text
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className="font-bold text-[11px] leading-[15px]"
      >
        {title}
      </Text>
      <CountBadge count={badgeCount} className="absolute left-1/2 top-0.5 ml-1.5" />
    </Pressable>
  );
}

function ReviewTabButton(props: TabButtonProps): ReactNode {
  return <BaseTabButton {...props} badgeCount={useQueueSummary().data?.decision_count} />;
}

function PeopleTabButton(props: TabButtonProps): ReactNode {
  return <BaseTabButton {...props} badgeCount={usePeopleCounts().data?.waiting} />;
}

/** One destination of the floating bar or the side rail, with a count of the work waiting there. */
export const TabButton = memo(function TabButton(props: TabButtonProps): ReactNode {
  if (props.tab.name === 'review') return <ReviewTabButton {...props} />;
  if (props.tab.name === 'people') return <PeopleTabButton {...props} />;
  return <BaseTabButton {...props} />;
});
