import { Box, ListItemButton, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { Brand } from '../components/Brand';
import { toRem } from '../theme/units';
import { EditorBadge } from './EditorBadge';
import { NAVIGATION_GROUPS } from './navigationItems';

const sidebarStyle = {
  width: toRem(248),
  maxWidth: '85vw',
  height: '100%',
  p: 1.5,
  bgcolor: 'background.default',
};

const linkStyle = {
  gap: 1.5,
  px: 1.5,
  minHeight: toRem(40),
  flexGrow: 0,
  borderRadius: 1,
  typography: 'subtitle1',
  color: 'text.secondary',
  '&:hover': { color: 'text.primary' },
  '&.active': { color: 'primary.main', bgcolor: 'action.selected' },
};

export function Sidebar({ onNavigate }: Readonly<{ onNavigate?: () => void }>): ReactElement {
  return (
    <Stack sx={sidebarStyle}>
      <Box sx={{ px: 1, pt: 1.5, pb: 2.5 }}>
        <Brand />
      </Box>
      <Stack component="nav" aria-label="Main" spacing={2} sx={{ flex: 1, overflowY: 'auto' }}>
        {NAVIGATION_GROUPS.map(({ title, items }, groupIndex) => (
          <Stack key={groupIndex} spacing={0.25} sx={{ p: 0.5 }}>
            {title && (
              <Typography variant="body2" color="textSecondary" sx={{ px: 1.5, pb: 0.5 }}>
                {title}
              </Typography>
            )}
            {items.map(({ path, label, Icon }) => (
              <ListItemButton
                key={path}
                component={NavLink}
                to={path}
                end={path === '/'}
                onClick={onNavigate}
                sx={linkStyle}
              >
                <Icon fontSize="small" />
                {label}
              </ListItemButton>
            ))}
          </Stack>
        ))}
      </Stack>
      <EditorBadge />
    </Stack>
  );
}
