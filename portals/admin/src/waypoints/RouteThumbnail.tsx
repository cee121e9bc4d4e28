import { Box } from '@mui/material';
import { getBounds, type Coordinates } from '@rambla/core';
import type { ReactElement } from 'react';
import { toRem } from '../theme/units';

const SIZE = 36;
const DRAWING_SIZE = 22;

function projectPoints(points: readonly Coordinates[]): { x: number; y: number }[] {
  if (points.length === 0) return [];
  const { west, south, east, north } = getBounds(points);
  const scale = DRAWING_SIZE / (Math.max(east - west, north - south) || 1);
  return points.map(({ lat, lng }) => ({
    x: SIZE / 2 + (lng - (west + east) / 2) * scale,
    y: SIZE / 2 - (lat - (south + north) / 2) * scale,
  }));
}

export function RouteThumbnail(props: Readonly<{ points: readonly Coordinates[] }>): ReactElement {
  const points = projectPoints(props.points);
  return (
    <Box
      component="svg"
      aria-hidden
      viewBox={`0 0 ${SIZE} ${SIZE}`}
      sx={{
        flex: 'none',
        width: toRem(SIZE),
        height: toRem(SIZE),
        borderRadius: '30%',
        color: 'primary.main',
        bgcolor: 'action.selected',
      }}
    >
      <polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke="currentColor"
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
      {points.map(({ x, y }, index) => (
        <circle key={index} cx={x} cy={y} r={1.6} fill="currentColor" />
      ))}
    </Box>
  );
}
