import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import logoUrl from '../../../../app/mobile-app/assets/brand/logo.svg';

export function Brand(): ReactElement {
  return (
    <Stack direction="row" spacing={1.25} sx={{ alignItems: 'center' }}>
      <link rel="icon" href={logoUrl} />
      <img src={logoUrl} alt="" width={40} height={40} />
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
