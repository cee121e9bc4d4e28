import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { findShortestOrder, formatDistance, type WalkingGraph } from '@rambla/core';
import { Button, type ButtonProps } from '@/components/ui';
import { useVenuesById } from '@/hooks/useContent';
import { useToast } from '@/hooks/useToast';
import { itineraryStrings } from '@/i18n/itinerary.strings';

const strings = itineraryStrings.editor;

interface ShortestOrderButtonProps {
  graph: WalkingGraph;
  venueIds: string[];
  style: ButtonProps['style'];
  onChange: (venueIds: string[]) => void;
}

export function ShortestOrderButton({
  graph,
  venueIds,
  style,
  onChange,
}: Readonly<ShortestOrderButtonProps>): ReactElement {
  const showToast = useToast();
  const venuesById = useVenuesById();
  const [isBusy, setIsBusy] = useState(false);

  const applyShortestOrder = useEffectEvent(() => {
    const { venueIds: orderedIds, savedMeters } = findShortestOrder(graph, venueIds, venuesById);
    setIsBusy(false);
    if (savedMeters < 1) return showToast({ message: strings.noShorterOrder });
    onChange(orderedIds);
    showToast({ message: strings.getDistanceSaved(formatDistance(savedMeters)) });
  });

  // The search blocks the JavaScript thread, so the spinner is rendered first.
  useEffect(() => {
    if (!isBusy) return;
    const timer = setTimeout(() => applyShortestOrder());
    return () => clearTimeout(timer);
  }, [isBusy]);

  return (
    <Button
      label={strings.shortestOrder}
      icon="auto-awesome"
      variant="soft"
      size="medium"
      isBusy={isBusy}
      style={style}
      onPress={() => setIsBusy(true)}
    />
  );
}
