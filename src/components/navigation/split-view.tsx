import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { useWideLayout } from '@/hooks/use-wide-layout';

import { DetailPaneContext } from './layout-context';

interface SplitViewProps {
  list: ReactNode;
  /** The selected item's StackScreen, or null when nothing is selected. */
  detail: ReactNode;
  placeholder: Required<Pick<EmptyStateProps, 'icon' | 'title' | 'message'>>;
  /** The placeholder invites a choice, so it is shown only while `list` has items. */
  hasItems: boolean;
}

/** Shows `list` beside `detail` on a wide screen, and `list` alone on a phone. */
export function SplitView({ list, detail, placeholder, hasItems }: SplitViewProps): ReactNode {
  const isWide = useWideLayout();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 flex-row bg-background">
      <View className={isWide ? 'w-1/2 max-w-[440px] border-r border-border' : 'flex-1'}>
        <SafeAreaInsetsContext value={isWide ? { ...insets, right: 0 } : insets}>
          {list}
        </SafeAreaInsetsContext>
      </View>
      {isWide && (
        <View className="flex-1 justify-center">
          <SafeAreaInsetsContext value={{ ...insets, left: 0 }}>
            <DetailPaneContext value>
              {detail || (hasItems && <EmptyState {...placeholder} variant="plain" />)}
            </DetailPaneContext>
          </SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}
