import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { PlainScreen } from '@/components/navigation/plain-screen';
import { EmptyState } from '@/components/ui/empty-state';

export default function NotFoundScreen(): ReactNode {
  return (
    <PlainScreen contentClassName="justify-center">
      <EmptyState
        icon={MapPinOff}
        title="This page doesn’t exist"
        message="The link may be incomplete or out of date."
        action={{ label: 'Go to my home screen', onPress: () => router.replace('/') }}
      />
    </PlainScreen>
  );
}
