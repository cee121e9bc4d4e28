import { useLayoutEffect, useState, type RefObject } from 'react';
import { getFontScale } from '../../theme/units';

export interface TableMetrics {
  width: number;
  fontScale: number;
}

/** Measures the table's container. The first render gets `undefined`, and is not painted. */
export function useTableMetrics(ref: RefObject<HTMLElement | null>): TableMetrics | undefined {
  const [width, setWidth] = useState<number>();
  const [fontScale, setFontScale] = useState(1);
  useLayoutEffect(() => {
    const container = ref.current!;
    function measureContainer(): void {
      setWidth(container.clientWidth);
      setFontScale(getFontScale());
    }
    measureContainer();
    const observer = new ResizeObserver(measureContainer);
    observer.observe(container);
    return () => observer.disconnect();
  }, [ref]);
  return width === undefined ? undefined : { width, fontScale };
}
