import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { UiProvider } from '@/components/ui/ui-provider';

import { PlainScreen } from './plain-screen';

/** Replaces the root layout after a render error, so it needs its own UiProvider. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <UiProvider>
      <PlainScreen contentClassName="justify-center">
        <EmptyState
          icon={TriangleAlert}
          tone="destructive"
          title="Something went wrong"
          message="This screen couldn’t be shown. Everything you have saved is safe."
          action={{ label: 'Try again', onPress: retry }}
        />
      </PlainScreen>
    </UiProvider>
  );
}
