import { Button, Snackbar } from '@mui/material';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { SnackbarContext, type ShowSnackbar, type SnackbarAction } from '../hooks/useSnackbar';
import { toRem } from '../theme/units';

const DISPLAY_DURATION_MS = 6000;
const SAVE_BAR_CLEARANCE = { xs: toRem(104), sm: toRem(64) };

interface Notification {
  key: number;
  message: string;
  action?: SnackbarAction;
}

export function SnackbarProvider({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const [notification, setNotification] = useState<Notification>();
  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setNotification({ key: Date.now(), message, action });
  }, []);
  const action = notification?.action;

  function handleActionClick(): void {
    setNotification(undefined);
    action?.onClick();
  }

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {notification && (
        <Snackbar
          key={notification.key}
          open
          autoHideDuration={DISPLAY_DURATION_MS}
          anchorOrigin={{ vertical: 'bottom', horizontal: 'center' }}
          sx={{ mb: SAVE_BAR_CLEARANCE }}
          onClose={(_, reason) => reason !== 'clickaway' && setNotification(undefined)}
          message={notification.message}
          action={
            action && (
              <Button color="inherit" size="small" onClick={handleActionClick}>
                {action.label}
              </Button>
            )
          }
          slotProps={{ content: { sx: { color: 'background.paper', bgcolor: 'text.primary' } } }}
        />
      )}
    </SnackbarContext>
  );
}
