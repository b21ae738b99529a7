import { router, type Href } from 'expo-router';

/** Opens a tab from any screen. From above the tabs, `navigate` would push a second navigator. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
