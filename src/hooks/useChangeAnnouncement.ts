import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useStoreState } from '@context/AppStoreContext';
import { selectIsContentCovered } from '@store/selectors';

/** Has the screen reader speak `text` when it changes on the visible screen, but not on mount. */
export function useChangeAnnouncement(text: string | null): void {
  const isFocused = useIsFocused();
  const isCovered = useStoreState(selectIsContentCovered);
  const previousText = useRef(text);

  useEffect(() => {
    if (text !== null && text !== previousText.current && isFocused && !isCovered) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousText.current = text;
  }, [text, isFocused, isCovered]);
}
