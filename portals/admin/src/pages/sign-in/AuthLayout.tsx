import { Box, Stack, Typography } from '@mui/material';
import { radii, sizes } from '@rambla/tokens';
import type { ReactElement, ReactNode } from 'react';
import { Brand } from '../../components/Brand';
import { toRem } from '../../theme/units';
import { PromenadeArtwork } from './PromenadeArtwork';

interface AuthLayoutProps {
  title: string;
  description?: ReactNode;
  children: ReactNode;
}

/** The frame of the pages that need no session. */
export function AuthLayout({
  title,
  description,
  children,
}: Readonly<AuthLayoutProps>): ReactElement {
  return (
    <Stack direction="row" sx={{ minHeight: '100dvh', p: 1.5, gap: 1.5 }}>
      <title>{`${title} · Rambla back office`}</title>
      <Stack
        component="main"
        sx={{
          flex: 1,
          minWidth: 0,
          p: { xs: 2.5, md: 4 },
          bgcolor: 'background.paper',
          borderRadius: `${radii.card}px`,
        }}
      >
        <Brand />
        <Stack
          sx={{ width: '100%', maxWidth: toRem(sizes.formColumn), m: 'auto', pt: 4, pb: 8, gap: 3 }}
        >
          <div>
            <Typography variant="h1">{title}</Typography>
            <Typography color="textSecondary" sx={{ mt: 1, overflowWrap: 'anywhere' }}>
              {description}
            </Typography>
          </div>
          {children}
        </Stack>
      </Stack>
      <Box
        component="aside"
        sx={{
          display: { xs: 'none', md: 'flex' },
          flexDirection: 'column',
          flex: 1,
          overflow: 'hidden',
          color: 'brand.contrastText',
          bgcolor: 'brand.main',
          borderRadius: `${radii.card}px`,
        }}
      >
        <Box sx={{ m: 'auto 0', p: 7 }}>
          <Typography variant="h1" component="p">
            Your city, street by street.
          </Typography>
          <Typography
            variant="h3"
            component="p"
            sx={{ mt: 1.5, maxWidth: toRem(400), fontWeight: 'regular' }}
          >
            Keep its venues, offers, trails and hunts up to date, for everyone out walking.
          </Typography>
        </Box>
        <PromenadeArtwork />
      </Box>
    </Stack>
  );
}
