import BackIcon from '@mui/icons-material/ArrowBackRounded';
import { Box, IconButton, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

interface PageHeaderProps {
  /** Also sets the document title. */
  title: string;
  subtitle?: ReactNode;
  badge?: ReactNode;
  backLink?: { path: string; label: string };
  actions?: ReactNode;
}

export function PageHeader(props: Readonly<PageHeaderProps>): ReactElement {
  const { title, subtitle, badge, backLink, actions } = props;
  return (
    <Stack direction="row" sx={{ alignItems: 'flex-start', flexWrap: 'wrap', gap: 2 }}>
      <title>{`${title} · Rambla back office`}</title>
      {backLink && (
        <IconButton
          component={Link}
          to={backLink.path}
          aria-label={backLink.label}
          sx={{ color: 'text.primary', bgcolor: 'background.soft' }}
        >
          <BackIcon />
        </IconButton>
      )}
      <Box sx={{ flex: '1 1 150px', minWidth: 0 }}>
        <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', columnGap: 1.5 }}>
          <Typography variant="h1" sx={{ overflowWrap: 'anywhere' }}>
            {title}
          </Typography>
          {badge}
        </Stack>
        {subtitle && (
          <Typography color="textSecondary" sx={{ mt: 0.5 }}>
            {subtitle}
          </Typography>
        )}
      </Box>
      {actions && (
        <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
          {actions}
        </Stack>
      )}
    </Stack>
  );
}
