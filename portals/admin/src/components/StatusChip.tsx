import { Chip } from '@mui/material';
import type { ReactElement } from 'react';
import { getTonalFill } from '../theme/palette';

export interface StatusChipProps {
  label: string;
  tone?: 'neutral' | 'primary' | 'success' | 'warning' | 'error';
}

export function StatusChip({ label, tone = 'neutral' }: Readonly<StatusChipProps>): ReactElement {
  const colors =
    tone === 'neutral'
      ? { color: 'text.secondary', bgcolor: 'background.soft' }
      : { color: `${tone}.main`, bgcolor: getTonalFill(tone) };
  return <Chip component="span" size="small" label={label} sx={colors} />;
}
