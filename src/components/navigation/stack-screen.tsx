import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

import { goBack } from './go-back';
import { DetailPaneContext } from './layout-context';
import { ListBody, type ListBodyProps } from './list-body';
import { ScreenFrame, type ScreenControls } from './screen-frame';
import { ScrollBody, type ScrollBodyProps } from './scroll-body';
import { useDocumentTitle } from './use-document-title';

const BACK_BUTTONS = {
  back: { icon: ArrowLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface StackHeaderProps {
  title: string;
  /** The muted line below the title: whose record a faculty member is reading. */
  subtitle?: string;
  backButton?: keyof typeof BACK_BUTTONS | 'none';
  /** Replaces the default, `goBack`. */
  onBack?: () => void;
  actions?: ReactNode;
}

type StackFrameProps = StackHeaderProps & ScreenControls;

function StackHeader({
  title,
  subtitle,
  backButton = 'back',
  onBack = goBack,
  actions,
}: StackHeaderProps): ReactNode {
  const isInDetailPane = use(DetailPaneContext);
  useDocumentTitle(isInDetailPane ? null : title);
  return (
    <View className="z-10 min-h-[62px] w-full max-w-content flex-row items-center gap-2.5 self-center px-4 pb-1.5 pt-2">
      {backButton !== 'none' && !isInDetailPane && (
        <IconButton {...BACK_BUTTONS[backButton]} onPress={onBack} />
      )}
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

function StackFrame({
  footer,
  floatingButton,
  children,
  ...headerProps
}: StackFrameProps & { children: ReactNode }): ReactNode {
  return (
    <ScreenFrame
      header={<StackHeader {...headerProps} />}
      footer={footer}
      floatingButton={floatingButton}
    >
      {children}
    </ScreenFrame>
  );
}

/** A pushed screen with a back button and a scrolling, keyboard-aware body. */
export function StackScreen(props: StackFrameProps & ScrollBodyProps): ReactNode {
  return (
    <StackFrame {...props}>
      <ScrollBody {...props} />
    </StackFrame>
  );
}

/** A pushed screen with a back button and a virtualised list. */
export function StackListScreen<Item>(props: StackFrameProps & ListBodyProps<Item>): ReactNode {
  return (
    <StackFrame {...props}>
      <ListBody {...props} />
    </StackFrame>
  );
}
