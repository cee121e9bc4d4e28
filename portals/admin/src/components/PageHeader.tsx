import BackIcon from '@mui/icons-material/ArrowBackRounded';
import { IconButton, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { toRem } from '../theme/units';

interface PageHeaderProps {
  /** Also sets the document title. */
  title: string;
  subtitle?: ReactNode;
  badge?: ReactNode;
  backLink?: { path: string; label: string };
  actions?: ReactNode;
}

const BACK_BUTTON_SIZE = toRem(40);

const backButtonStyle = {
  width: BACK_BUTTON_SIZE,
  height: BACK_BUTTON_SIZE,
  color: 'text.primary',
  bgcolor: 'background.soft',
};

export function PageHeader(props: Readonly<PageHeaderProps>): ReactElement {
  const { title, subtitle, badge, backLink, actions } = props;
  // A narrow window has no room for the title between the back button and the actions.
  const isTitleBelow = Boolean(backLink && actions);
  return (
    <Stack
      direction="row"
      sx={{ alignItems: 'flex-start', flexWrap: 'wrap', columnGap: 2, rowGap: { xs: 1, sm: 0 } }}
    >
      <title>{`${title} · Rambla back office`}</title>
      {backLink && (
        <IconButton
          component={Link}
          to={backLink.path}
          aria-label={backLink.label}
          sx={backButtonStyle}
        >
          <BackIcon />
        </IconButton>
      )}
      <Stack
        direction="row"
        sx={{
          flex: { xs: isTitleBelow ? '1 1 100%' : '1 1 auto', sm: 1 },
          order: { xs: isTitleBelow ? 1 : 0, sm: 0 },
          alignItems: 'center',
          flexWrap: 'wrap',
          columnGap: 1.5,
          rowGap: 0.5,
          minWidth: 0,
          py: 0.375,
        }}
      >
        <Typography variant="h1" sx={{ overflowWrap: 'anywhere' }}>
          {title}
        </Typography>
        {badge}
      </Stack>
      {subtitle && (
        <Typography
          color="textSecondary"
          sx={[
            { order: 2, width: '100%' },
            !!backLink && { ml: { sm: BACK_BUTTON_SIZE }, pl: { sm: 2 } },
          ]}
        >
          {subtitle}
        </Typography>
      )}
      {actions && (
        <Stack
          direction="row"
          sx={[{ flexWrap: 'wrap', gap: { sm: 1 } }, isTitleBelow && { ml: 'auto' }]}
        >
          {actions}
        </Stack>
      )}
    </Stack>
  );
}
