import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { connectToApi } from '@/lib/api/connection';
import { AppServicesContext, type AppServices } from '@/lib/app-services';
// Defines a background task, which must exist even when no route is loaded.
import '@/lib/sync/background-sync';

/** Starts the app with the `services` that an entry point provides. */
export function registerApp(services: AppServices): void {
  connectToApi(services.apiUrl);
  const routes = require.context('./app');

  function App(): ReactNode {
    return (
      <AppServicesContext value={services}>
        <ExpoRoot context={routes} />
      </AppServicesContext>
    );
  }

  registerRootComponent(App);
}
