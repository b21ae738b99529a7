import { usePathname, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';

import { TabButton } from './tab-button';
import { ROLE_TABS, type TabItem } from './tabs';

interface TabVisit {
  tab: TabItem;
  /** Includes the tab's filters and open detail. */
  href: string;
}

/** Returns the last visit to each of `tabs` that has been open, most recent first. */
function useTabVisits(tabs: readonly TabItem[]): TabVisit[] {
  const pathname = usePathname();
  const href = useUnstableGlobalHref();
  const [visits, setVisits] = useState<TabVisit[]>([]);
  const tab = tabs.find(({ name }) => pathname === `/${name}`);
  if (tab && visits[0]?.href !== href) {
    setVisits([{ tab, href }, ...visits.filter((visit) => visit.tab !== tab)]);
  }
  return visits;
}

/** A button for each tab of the user's role. Each reopens its tab as the user left it. */
export function TabButtons({ buttonClassName }: { buttonClassName: string }): ReactNode {
  const tabs = ROLE_TABS[useAccount().role];
  const visits = useTabVisits(tabs);
  return tabs.map((tab) => (
    <TabButton
      key={tab.name}
      tab={tab}
      selected={tab === visits[0]?.tab}
      href={visits.find((visit) => visit.tab === tab)?.href ?? `/${tab.name}`}
      className={buttonClassName}
    />
  ));
}
