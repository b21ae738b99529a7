import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { ListBody, type ListBodyProps } from './list-body';
import { ScreenFrame, type ScreenControls } from './screen-frame';
import { ScrollBody, type ScrollBodyProps } from './scroll-body';
import { useDocumentTitle } from './use-document-title';

interface TabHeaderProps {
  title: string;
  /** The muted line above the title. */
  eyebrow?: string;
  actions?: ReactNode;
}

type TabFrameProps = TabHeaderProps & ScreenControls;

function TabHeader({ title, eyebrow, actions }: TabHeaderProps): ReactNode {
  'use memo';
  useDocumentTitle(title);
  return (
    <View className="z-10 w-full max-w-content flex-row gap-3 self-center px-4 pb-1.5 pt-2">
      <View className="min-h-12 flex-1 justify-end">
        {eyebrow ? (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      <View className="h-12 flex-row items-center gap-2.5">{actions}</View>
    </View>
  );
}

/** A tab's screen with a large title and a scrolling body. */
export function TabScreen({
  title,
  eyebrow,
  actions,
  footer,
  floatingButton,
  ...bodyProps
}: TabFrameProps & ScrollBodyProps): ReactNode {
  'use memo';
  return (
    <ScreenFrame
      header={<TabHeader title={title} eyebrow={eyebrow} actions={actions} />}
      footer={footer}
      floatingButton={floatingButton}
    >
      <ScrollBody {...bodyProps} />
    </ScreenFrame>
  );
}

/** A tab's screen with a large title and a virtualised list. */
export function TabListScreen<Item>({
  title,
  eyebrow,
  actions,
  footer,
  floatingButton,
  ...listProps
}: TabFrameProps & ListBodyProps<Item>): ReactNode {
  'use memo';
  return (
    <ScreenFrame
      header={<TabHeader title={title} eyebrow={eyebrow} actions={actions} />}
      footer={footer}
      floatingButton={floatingButton}
    >
      <ListBody {...listProps} />
    </ScreenFrame>
  );
}
