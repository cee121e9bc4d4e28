import ArrowIcon from '@mui/icons-material/ArrowForwardRounded';
import { Box, Typography } from '@mui/material';
import { describeFieldChange, type FieldChange } from '@rambla/core';
import { Fragment, type ReactElement } from 'react';
import { toRem } from '../theme/units';
import { FieldValue } from './FieldValue';

const valueStyle = { whiteSpace: 'pre-line', overflowWrap: 'anywhere' };

/** Lists each changed field with its old and new value. */
export function FieldChangeList({ changes }: Readonly<{ changes: FieldChange[] }>): ReactElement {
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: { sm: `${toRem(132)} 1fr` },
        gap: '4px 12px',
        m: 0,
      }}
    >
      {changes.flatMap(describeFieldChange).map(({ field, label, before, after }) => (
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
                <FieldValue field={field} text={before} />
              </Box>
            )}
            {before && after && (
              <ArrowIcon fontSize="inherit" color="action" titleAccess="changed to" />
            )}
            <Box component="ins" sx={{ ...valueStyle, textDecoration: 'none' }}>
              {after ? <FieldValue field={field} text={after} /> : '(removed)'}
            </Box>
          </Typography>
        </Fragment>
      ))}
    </Box>
  );
}
