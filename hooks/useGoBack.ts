import { useRouter } from 'expo-router';

/** A screen opened by a link has none behind it, and goes to Home. */
export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
