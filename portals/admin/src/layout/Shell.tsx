import MenuIcon from '@mui/icons-material/MenuRounded';
import { Box, Button, Drawer, IconButton, Stack } from '@mui/material';
import { radii } from '@rambla/tokens';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Outlet, useLocation } from 'react-router';
import { CityContext, cityQuery } from '../api/city';
import { Brand } from '../components/Brand';
import { QueryGate } from '../components/QueryGate';
import { Sidebar } from './Sidebar';

const panelStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 0,
  overflow: 'hidden',
  m: { md: 1 },
  ml: { md: 0 },
  bgcolor: 'background.paper',
  borderRadius: { xs: `${radii.card}px ${radii.card}px 0 0`, md: `${radii.card}px` },
};

const mainStyle = { position: 'relative', height: '100%', overflowY: 'auto', outline: 'none' };

export function Shell(): ReactElement {
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const mainRef = useRef<HTMLElement>(null);
  const { pathname } = useLocation();
  const cityResult = useQuery(cityQuery);
  const closeDrawer = (): void => setIsDrawerOpen(false);

  useEffect(() => {
    mainRef.current?.scrollTo(0, 0);
    mainRef.current?.focus();
  }, [pathname]);

  return (
    <Stack direction={{ md: 'row' }} sx={{ height: '100dvh', bgcolor: 'background.default' }}>
      <Box component="header" sx={{ display: { xs: 'none', md: 'block' } }}>
        <Button
          variant="contained"
          href="#main"
          sx={{
            position: 'absolute',
            zIndex: 'tooltip',
            top: '-100%',
            left: 8,
            '&:focus': { top: 8 },
          }}
        >
          Skip to content
        </Button>
        <Sidebar />
      </Box>
      <Stack
        component="header"
        direction="row"
        spacing={1}
        sx={{ display: { md: 'none' }, alignItems: 'center', p: 1 }}
      >
        <IconButton aria-label="Open menu" onClick={() => setIsDrawerOpen(true)}>
          <MenuIcon />
        </IconButton>
        <Brand />
      </Stack>
      <Drawer
        open={isDrawerOpen}
        onClose={closeDrawer}
        slotProps={{ paper: { 'aria-label': 'Menu' } }}
      >
        <Sidebar onNavigate={closeDrawer} />
      </Drawer>
      <Box sx={panelStyle}>
        <Box component="main" id="main" ref={mainRef} tabIndex={-1} sx={mainStyle}>
          <Stack spacing={3} useFlexGap sx={{ minHeight: '100%', p: { xs: 2, md: 4 } }}>
            <QueryGate query={cityResult}>
              {(city) => (
                <CityContext value={city}>
                  <Outlet />
                </CityContext>
              )}
            </QueryGate>
          </Stack>
        </Box>
      </Box>
    </Stack>
  );
}
