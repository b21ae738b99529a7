import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileDown from 'lucide-react-native/icons/file-down';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const MIN_WINDOW_SIZE = { width: 1024, height: 560 };

const STEPS = [
  { icon: NotebookPen, title: 'Log every week', text: 'In a few taps, even without a signal.' },
  { icon: BadgeCheck, title: 'Get it verified', text: 'With scores and feedback from faculty.' },
  { icon: FileDown, title: 'Print it for the exam', text: 'One PDF that an examiner can check.' },
];

/** Introduces the app beside the sign-in screens, in a window that has room for it. */
export function BrandPanel(): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (width < MIN_WINDOW_SIZE.width || height < MIN_WINDOW_SIZE.height * fontScale) return null;
  return (
    <View
      className="w-[44%] py-4 pl-4"
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
    >
      <GradientCard className="flex-1 items-center justify-center p-10">
        <View className="w-full max-w-sm gap-6">
          <Text variant="display" tone="white" className="mb-2">
            From your first case to your final exam.
          </Text>
          {STEPS.map(({ icon, title, text }) => (
            <View key={title} className="flex-row items-center gap-3.5">
              <View className="h-12 w-12 items-center justify-center rounded-field bg-white/20">
                <Icon icon={icon} tone="white" size={22} />
              </View>
              <View className="flex-1">
                <Text variant="section" tone="white">
                  {title}
                </Text>
                <Text tone="white">{text}</Text>
              </View>
            </View>
          ))}
        </View>
      </GradientCard>
    </View>
  );
}
