import type { Locator } from '@playwright/test';

/** Returns the words within `locator` that start on one line and end on another. */
export function findBrokenWords(locator: Locator): Promise<string[]> {
  return locator.evaluate((element) => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent!.matchAll(/\p{L}+/gu)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}
