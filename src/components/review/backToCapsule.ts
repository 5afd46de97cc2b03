import { router } from 'expo-router';

/** A screen reached by a link or a reload has nothing behind it. */
export function backToCapsule(capsuleId: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(`/capsule/${capsuleId}`);
}
