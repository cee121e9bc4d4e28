import { Box, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { toRem } from '../theme/units';

interface EditorColumnsProps {
  children: ReactNode;
  aside: ReactNode;
  /** Keeps `aside` in view while the main column scrolls. */
  isAsideSticky?: boolean;
  /** The value of `grid-template-columns` on wide windows. */
  template?: string;
}

export function EditorColumns(props: Readonly<EditorColumnsProps>): ReactElement {
  const { children, aside, isAsideSticky, template = '6fr 5fr' } = props;
  return (
    <Box
      sx={{
        display: 'grid',
        gap: 2,
        alignItems: 'start',
        gridTemplateColumns: { xs: '100%', lg: template },
        // Keeps a focused control clear of the sticky save bar.
        '& :is(input, textarea, button, li)': { scrollMarginBlock: `${toRem(40)} ${toRem(112)}` },
      }}
    >
      <Stack sx={{ gap: 2, minWidth: 0 }}>{children}</Stack>
      <Stack
        sx={[{ gap: 2, minWidth: 0 }, !!isAsideSticky && { position: { lg: 'sticky' }, top: 16 }]}
      >
        {aside}
      </Stack>
    </Box>
  );
}
