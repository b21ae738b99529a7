import { use, type ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';

import { TabButton } from './tab-button';
import { TabVisitsContext } from './tab-visits';
import { ROLE_TABS } from './tabs';

/** A button for each tab of the user's role. Each reopens its tab as the user left it. */
export function TabButtons({ buttonClassName }: { buttonClassName: string }): ReactNode {
  const tabs = ROLE_TABS[useAccount().role];
  const visits = use(TabVisitsContext);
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
