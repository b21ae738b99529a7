import { router } from 'expo-router';

/** Goes to the previous screen, or to "/" when a link opened the current one directly. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
