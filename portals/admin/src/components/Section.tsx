import { Box, Stack, Typography } from '@mui/material';
import { radii } from '@rambla/tokens';
import { useId, type ReactElement, type ReactNode } from 'react';
import { toRem } from '../theme/units';

interface SectionProps {
  title: string;
  description?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

export function Section(props: Readonly<SectionProps>): ReactElement {
  const { title, description, action, children } = props;
  const titleId = useId();
  return (
    <Stack
      component="section"
      aria-labelledby={titleId}
      sx={{
        gap: 2,
        minWidth: 0,
        p: { xs: 2, md: 2.5 },
        bgcolor: 'background.default',
        borderRadius: `${radii.card}px`,
      }}
    >
      <Stack direction="row" sx={{ alignItems: 'flex-start', flexWrap: 'wrap', gap: 1 }}>
        <Box sx={{ flex: `1 1 ${toRem(160)}`, minWidth: 0 }}>
          <Typography id={titleId} variant="h3" component="h2">
            {title}
          </Typography>
          {description && (
            <Typography variant="body2" color="textSecondary" sx={{ mt: 0.25 }}>
              {description}
            </Typography>
          )}
        </Box>
        {action}
      </Stack>
      {children}
    </Stack>
  );
}
