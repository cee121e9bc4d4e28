import { Alert, Stack } from '@mui/material';
import { formatDistance, formatWalkingTime, type Coordinates, type Venue } from '@rambla/core';
import { nanoid } from 'nanoid';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useWalk } from '../api/walks';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Section } from '../components/Section';
import { StatusChip } from '../components/StatusChip';
import { VenuePicker } from '../components/VenuePicker';
import { EditorColumns } from '../editing/EditorColumns';
import { getReachWarning } from './describeWaypoint';
import type { Waypoint, WaypointActions } from './waypoint.types';
import { WalkErrorAlert } from './WalkErrorAlert';
import { WaypointCard } from './WaypointCard';
import { WaypointMap } from './WaypointMap';

interface WaypointEditorProps extends WaypointActions {
  noun: 'stop' | 'clue';
  /** The sections above the list. */
  children: ReactNode;
  waypoints: readonly Waypoint[];
  maxCount: number;
  radiusMeters: number;
  listError: string | undefined;
  renderFields(index: number): ReactNode;
  onAdd(id: string, position: Coordinates, venue?: Venue): void;
}

export function WaypointEditor(props: Readonly<WaypointEditorProps>): ReactElement {
  const { noun, maxCount, radiusMeters, listError, onMove } = props;
  const walkQuery = useWalk(props.waypoints.map(({ position }) => position));
  const walk = walkQuery.data;
  const waypoints = props.waypoints.map((waypoint, index) => ({
    ...waypoint,
    warning: waypoint.warning ?? getReachWarning(walk, index, radiusMeters),
  }));
  const { submitCount } = useFormState();
  const [selectedId, setSelectedId] = useState<string>();
  const [movingId, setMovingId] = useState<string>();
  const [removalIndex, setRemovalIndex] = useState<number>();
  const movingIndex = waypoints.findIndex(({ id }) => id === movingId);
  const isFull = waypoints.length >= maxCount;

  function selectWaypoint(id: string | undefined): void {
    setSelectedId(id);
    setMovingId(undefined);
  }

  const selectFirstInvalidWaypoint = useEffectEvent(() => {
    const invalidWaypoint = waypoints.find(({ error }) => error);
    if (invalidWaypoint) selectWaypoint(invalidWaypoint.id);
  });
  useEffect(() => selectFirstInvalidWaypoint(), [submitCount]);

  function addWaypoint({ lat, lng }: Coordinates, venue?: Venue): void {
    const id = `${noun}-${nanoid(12)}`;
    props.onAdd(id, { lat, lng }, venue);
    selectWaypoint(id);
  }

  function handlePick(position: Coordinates): void {
    if (movingIndex >= 0) onMove(movingIndex, position);
    else if (!isFull) addWaypoint(position);
    setMovingId(undefined);
  }

  function getMapHint(): string {
    if (movingIndex >= 0) return `Click where ${noun} ${movingIndex + 1} should be`;
    return isFull ? `${maxCount} ${noun}s is the limit` : `Click the map to add a ${noun}`;
  }

  const map = (
    <WaypointMap
      hint={getMapHint()}
      isAwaitingPick={movingIndex >= 0}
      waypoints={waypoints}
      legs={walk?.legs ?? []}
      radiusMeters={radiusMeters}
      selectedId={selectedId}
      onSelect={selectWaypoint}
      onPick={handlePick}
      onMove={onMove}
    />
  );
  const lengthMeters = walk?.lengthMeters ?? 0;
  const summary = `${formatDistance(lengthMeters)} · ${formatWalkingTime(lengthMeters)} on foot`;

  return (
    <EditorColumns isAsideSticky template="1fr 1fr" aside={map}>
      {props.children}
      <Section
        title={noun === 'stop' ? 'Stops' : 'Clues'}
        description={
          waypoints.length === 0 && `Click the map or pick a venue to add the first ${noun}.`
        }
        action={lengthMeters > 0 && <StatusChip label={summary} tone="primary" />}
      >
        {listError && <Alert severity="error">{listError}</Alert>}
        {walkQuery.isError && <WalkErrorAlert onRetry={() => walkQuery.refetch()} />}
        {waypoints.length > 0 && (
          <Stack component="ol" sx={{ gap: 1, m: 0, p: 0, listStyle: 'none' }}>
            {waypoints.map((waypoint, index) => (
              <WaypointCard
                key={waypoint.id}
                waypoint={waypoint}
                noun={noun}
                index={index}
                lastIndex={waypoints.length - 1}
                leg={walk?.legs[index - 1]}
                isSelected={waypoint.id === selectedId}
                isMoving={waypoint.id === movingId}
                onToggle={() =>
                  selectWaypoint(waypoint.id === selectedId ? undefined : waypoint.id)
                }
                onToggleMoving={() => setMovingId(movingId ? undefined : waypoint.id)}
                onReorder={(toIndex) => props.onReorder(index, toIndex)}
                onRemove={() => setRemovalIndex(index)}
              >
                {props.renderFields(index)}
              </WaypointCard>
            ))}
          </Stack>
        )}
        <VenuePicker
          label={`Add a ${noun} at a venue`}
          value={null}
          disabled={isFull}
          onChange={(venue) => venue && addWaypoint(venue, venue)}
        />
      </Section>
      {removalIndex !== undefined && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={`Remove ${noun} ${removalIndex + 1}?`}
          message="Its pin and its text go too."
          submitLabel="Remove"
          onSubmit={() => {
            props.onRemove(removalIndex);
            setRemovalIndex(undefined);
          }}
          onClose={() => setRemovalIndex(undefined)}
        />
      )}
    </EditorColumns>
  );
}
