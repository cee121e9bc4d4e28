import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import logoUrl from '../../../../app/mobile-app/assets/brand/logo.svg';
import { toRem } from '../theme/units';

export function Brand(): ReactElement {
  return (
    <Stack direction="row" spacing={1.25} sx={{ alignItems: 'center' }}>
      <link rel="icon" href={logoUrl} />
      <Box component="img" src={logoUrl} alt="" sx={{ width: toRem(40), height: toRem(40) }} />
      <div>
        <Typography variant="h3" component="p">
          Rambla
        </Typography>
        <Typography variant="body2" color="textSecondary">
          Back office
        </Typography>
      </div>
    </Stack>
  );
}
