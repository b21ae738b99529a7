import { router, usePathname } from 'expo-router';

import { openTab } from '@/components/navigation/open-tab';
import { useAccount } from '@/hooks/use-account';
import { HOME_PATHS } from '@/lib/roles';

/** The tabs that a notification can link to. */
const TAB_PATHS = [...Object.values(HOME_PATHS), '/logbook', '/monthly', '/appraisals'];

/** Returns the function that opens a notification's `path`, without duplicating an open screen. */
export function useNotificationLink(): (path: string) => void {
  const homePath = HOME_PATHS[useAccount().role];
  const currentPath = usePathname();
  return (path) => {
    if (path === '/') openTab(homePath);
    else if (TAB_PATHS.includes(path)) openTab(path);
    else if (path !== currentPath) router.push(path);
  };
}
