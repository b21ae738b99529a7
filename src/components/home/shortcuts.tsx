import { router } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import FileDown from 'lucide-react-native/icons/file-down';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const SHORTCUTS = [
  { label: 'Competencies', icon: Target, tone: 'primary', path: '/progress' },
  { label: 'Thesis', icon: GraduationCap, tone: 'academic', path: '/thesis' },
  { label: 'DRP', icon: MapPin, tone: 'success', path: '/postings' },
  { label: 'Appraisals', icon: ClipboardPen, tone: 'warning', path: '/my-appraisals' },
  { label: 'Export', icon: FileDown, tone: 'primary', path: '/export' },
] as const;

export const Shortcuts = memo(function Shortcuts(): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-y-2 pt-0.5">
      {SHORTCUTS.map(({ label, icon, tone, path }) => (
        <Pressable
          key={path}
          role="button"
          onPress={() => router.navigate(path)}
          className="grow items-center gap-1.5 rounded-field px-0.5 active:opacity-70"
        >
          <Card className="h-[50px] w-[50px] items-center justify-center rounded-2xl p-0">
            <Icon icon={icon} tone={tone} size={21} />
          </Card>
          <Text
            variant="caption"
            tone="default"
            maxFontSizeMultiplier={1.5}
            className="font-semibold"
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
});
