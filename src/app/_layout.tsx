import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryProvider } from '@/components/session/query-provider';
import { UiProvider } from '@/components/ui/ui-provider';
import { useAppServices } from '@/lib/app-services';

export { RenderErrorScreen as ErrorBoundary } from '@/components/navigation/render-error-screen';

export default function RootLayout(): ReactNode {
  const { overlay } = useAppServices();
  return (
    <QueryProvider>
      <UiProvider>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
        {overlay}
      </UiProvider>
    </QueryProvider>
  );
}
