import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

const MESSAGES_AT_ONCE = 40;

/** Keeps a thread at its latest message. A long one opens with its earlier messages folded away. */
export function useLatestFirst(messageCount: number) {
  const [shownCount, setShownCount] = useState(MESSAGES_AT_ONCE);
  const ref = useRef<ScrollView>(null);
  const height = useRef(0);
  const isUnfolding = useRef(false);
  const showLatest = () => ref.current?.scrollToEnd({ animated: false });

  function onContentSizeChange(_width: number, newHeight: number) {
    // What was unfolded comes in above, and the message that was being read stays where it is.
    if (isUnfolding.current)
      ref.current?.scrollTo({ y: newHeight - height.current, animated: false });
    else showLatest();
    height.current = newHeight;
    isUnfolding.current = false;
  }

  return {
    scrolling: { ref, onContentSizeChange, onLayout: showLatest },
    foldedCount: Math.max(0, messageCount - shownCount),
    showEarlier: () => {
      isUnfolding.current = true;
      setShownCount(shownCount + MESSAGES_AT_ONCE);
    },
  };
}
