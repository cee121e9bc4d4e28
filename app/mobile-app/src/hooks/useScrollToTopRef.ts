import { useRef, type RefObject } from 'react';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';

/** A ref for a list that scrolls to its top when the active tab is pressed again. */
export function useScrollToTopRef<Item>(): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return listRef;
}
