import { createContext, use, type ReactNode } from 'react';

import type { PushGateway } from './push/push-gateway';

/** What differs between the production and development entry points. */
export interface AppServices {
  /** The server's origin, without `/api`. */
  apiUrl: string;
  pushGateway: PushGateway;
  /** Rendered above every screen. */
  overlay?: ReactNode;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices requires AppServicesContext.');
  return services;
}
