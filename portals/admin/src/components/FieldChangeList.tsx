import ArrowIcon from '@mui/icons-material/ArrowForwardRounded';
import { Box, Typography } from '@mui/material';
import { describeFieldChange, type FieldChange } from '@rambla/core';
import { Fragment, type ReactElement } from 'react';
import { useInstantFormatter } from '../hooks/useInstantFormatter';

const INSTANT_FIELDS = ['startsAt', 'endsAt'];

const valueStyle = { whiteSpace: 'pre-line', overflowWrap: 'anywhere' };

/** Lists each changed field with its old and new value. */
export function FieldChangeList({ changes }: Readonly<{ changes: FieldChange[] }>): ReactElement {
  const formatInstant = useInstantFormatter();
  const descriptions = changes
    .map(({ field, before, after }) =>
      INSTANT_FIELDS.includes(field) && before && after
        ? { field, before: formatInstant(String(before)), after: formatInstant(String(after)) }
        : { field, before, after },
    )
    .flatMap(describeFieldChange);

  return (
    <Box
      component="dl"
      sx={{ display: 'grid', gridTemplateColumns: { sm: '132px 1fr' }, gap: '4px 12px', m: 0 }}
    >
      {descriptions.map(({ label, before, after }) => (
        <Fragment key={label}>
          <Typography component="dt" variant="subtitle2" color="textSecondary">
            {label}
          </Typography>
          <Typography
            component="dd"
            variant="body2"
            sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', columnGap: 1, m: 0 }}
          >
            {before && (
              <Box component="del" sx={{ ...valueStyle, color: 'text.secondary' }}>
                {before}
              </Box>
            )}
            {before && after && (
              <ArrowIcon fontSize="inherit" color="action" titleAccess="changed to" />
            )}
            <Box component="ins" sx={{ ...valueStyle, textDecoration: 'none' }}>
              {after || '(removed)'}
            </Box>
          </Typography>
        </Fragment>
      ))}
    </Box>
  );
}
