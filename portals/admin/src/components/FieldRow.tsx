import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface FieldRowProps {
  /** The value of `grid-template-columns`. Narrow windows have one column. */
  template?: string;
  children: ReactNode;
}

export function FieldRow({
  template = '1fr 1fr',
  children,
}: Readonly<FieldRowProps>): ReactElement {
  return (
    <Box
      sx={{
        display: 'grid',
        gap: 2,
        gridTemplateColumns: { sm: template },
        '& > *': { minWidth: 0 },
      }}
    >
      {children}
    </Box>
  );
}
