import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface ScrollTargetProps {
  isRequested: boolean;
  /** Called when `isRequested` turns true, or after the first layout if that is later. */
  onScrollRequest: (offsetY: number) => void;
  children: ReactNode;
}

/** A section that its parent, a scroll view, can be asked to scroll to. */
export function ScrollTarget({
  isRequested,
  onScrollRequest,
  children,
}: Readonly<ScrollTargetProps>): ReactElement {
  const [offsetY, setOffsetY] = useState<number>();
  const requestScroll = useEffectEvent(onScrollRequest);
  useEffect(() => {
    if (isRequested && offsetY !== undefined) requestScroll(offsetY);
  }, [isRequested, offsetY]);
  return <View onLayout={({ nativeEvent }) => setOffsetY(nativeEvent.layout.y)}>{children}</View>;
}
