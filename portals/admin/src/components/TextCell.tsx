import { Link, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink, useLocation } from 'react-router';

interface TextCellProps {
  text: string;
  detail?: string;
  /** Makes `text` a link. */
  path?: string;
  leading?: ReactNode;
}

/** A table cell of two lines. */
export function TextCell({ text, detail, path, leading }: Readonly<TextCellProps>): ReactElement {
  const { search } = useLocation();
  return (
    <Stack direction="row" sx={{ height: '100%', alignItems: 'center', gap: 1.5 }}>
      {leading}
      <Stack sx={{ minWidth: 0 }}>
        {path ? (
          <Link
            component={RouterLink}
            to={path}
            state={{ listSearch: search }}
            variant="subtitle1"
            color="textPrimary"
            noWrap
            onClick={(event) => event.stopPropagation()}
          >
            {text}
          </Link>
        ) : (
          <Typography variant="body2" noWrap>
            {text}
          </Typography>
        )}
        <Typography variant="body2" color="textSecondary" noWrap>
          {detail}
        </Typography>
      </Stack>
    </Stack>
  );
}
