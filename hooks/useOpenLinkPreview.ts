import { router, useNavigation } from 'expo-router';

/**
 * Returns a function that opens the preview, unless the rider left while the card was validated.
 * A scanner passes `replace`, because going back to it would scan the same card again.
 */
export function useOpenLinkPreview(method: 'push' | 'replace'): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) router[method]('/link-card/preview');
  };
}
