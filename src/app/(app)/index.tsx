import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';
import { HOME_PATHS } from '@/lib/roles';

export default function HomeRedirect(): ReactNode {
  return <Redirect href={HOME_PATHS[useAccount().role]} />;
}
