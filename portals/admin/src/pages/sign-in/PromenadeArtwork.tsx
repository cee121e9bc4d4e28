import { palettes } from '@rambla/tokens';
import type { ReactElement } from 'react';

const GROUND_Y = 290;
const WINDOW_PITCH = 22;

const BUILDINGS = [
  { x: 0, width: 78, height: 110 },
  { x: 84, width: 56, height: 170 },
  { x: 146, width: 100, height: 88 },
  { x: 252, width: 78, height: 214 },
  { x: 336, width: 78, height: 130 },
  { x: 420, width: 100, height: 156 },
  { x: 526, width: 56, height: 96 },
  { x: 588, width: 78, height: 140 },
];

const PINS = [
  { x: 196, y: 192, color: palettes.dark.open },
  { x: 375, y: 150, color: palettes.dark.reward },
  { x: 554, y: 184, color: palettes.dark.open },
];

const WAVE_ROWS = [0, 1, 2];

/** A waterfront skyline in the current text colour. */
export function PromenadeArtwork(): ReactElement {
  return (
    <svg viewBox="0 0 660 410" fill="currentColor" aria-hidden>
      <pattern
        id="windows"
        x={12}
        y={14}
        width={WINDOW_PITCH}
        height={WINDOW_PITCH}
        patternUnits="userSpaceOnUse"
      >
        <rect width={10} height={12} rx={3} opacity={0.3} />
      </pattern>
      <path d="M269 76V54a22 22 0 0 1 19-22V12h6v20a22 22 0 0 1 19 22v22z" opacity={0.16} />
      {BUILDINGS.map(({ x, width, height }) => (
        <g key={x} transform={`translate(${x} ${GROUND_Y - height})`}>
          <rect width={width} height={height} rx={10} opacity={0.16} />
          <rect
            x={12}
            y={14}
            width={width - 24}
            height={Math.floor(height / WINDOW_PITCH - 1) * WINDOW_PITCH}
            fill="url(#windows)"
          />
        </g>
      ))}
      {PINS.map(({ x, y, color }) => (
        <g key={x} transform={`translate(${x} ${y})`}>
          <path d="M0 0l-14-19a19 19 0 1 1 28 0z" />
          <circle cy={-32} r={10} fill={color} />
        </g>
      ))}
      <rect y={GROUND_Y + 6} width={660} height={8} opacity={0.9} />
      {WAVE_ROWS.map((row) => (
        <path
          key={row}
          d={`M${-20 - row * 20} ${GROUND_Y + 42 + row * 26}q20-14 40 0${'t40 0'.repeat(18)}`}
          fill="none"
          stroke="currentColor"
          strokeWidth={5}
          opacity={0.5 - row * 0.16}
        />
      ))}
    </svg>
  );
}
