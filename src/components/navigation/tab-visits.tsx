import { usePathname, useUnstableGlobalHref } from 'expo-router';
import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';

import { findTab, type TabItem } from './tabs';

interface TabVisit {
  tab: TabItem;
  /** Includes the tab's filters and open detail. */
  href: string;
}

/** The last visit to each tab that has been open, most recent first. */
export const TabVisitsContext = createContext<TabVisit[]>([]);

export function TabVisitsProvider({ children }: PropsWithChildren): ReactNode {
  const tab = findTab(useAccount().role, usePathname());
  const href = useUnstableGlobalHref();
  const [visits, setVisits] = useState<TabVisit[]>([]);
  if (tab && visits[0]?.href !== href) {
    setVisits([{ tab, href }, ...visits.filter((visit) => visit.tab !== tab)]);
  }
  return <TabVisitsContext value={visits}>{children}</TabVisitsContext>;
}
