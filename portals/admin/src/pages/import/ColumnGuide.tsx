import { Box, Stack, Typography } from '@mui/material';
import { CATEGORY_LABELS, SUBCATEGORIES } from '@rambla/core';
import type { ReactElement } from 'react';
import { useCity } from '../../api/city';
import { Section } from '../../components/Section';
import { StatusChip } from '../../components/StatusChip';
import { toRem } from '../../theme/units';

const SUBCATEGORY_LIST = Object.values(SUBCATEGORIES)
  .map(({ label }) => label)
  .sort()
  .join(', ');

const gridStyle = {
  display: 'grid',
  gridTemplateColumns: `repeat(auto-fill, minmax(min(${toRem(260)}, 100%), 1fr))`,
  gap: '16px 24px',
  m: 0,
};

export function ColumnGuide(): ReactElement {
  const { center } = useCity();
  const columns = [
    { name: 'Name, Street, District', isRequired: true, hint: 'As visitors should read them.' },
    { name: 'Category', isRequired: true, hint: `${Object.values(CATEGORY_LABELS).join(', ')}.` },
    {
      name: 'Latitude, Longitude',
      isRequired: true,
      hint: `Decimal degrees, such as ${center.lat} and ${center.lng}.`,
    },
    { name: 'Opening hours', hint: '“Mo-Fr 09:00-17:00; Sa 10:00-14:00” or “Mon–Fri 9am–5pm”.' },
    { name: 'Building number, Postcode, Phone', hint: 'Kept as written, with any leading zeros.' },
    { name: 'Three-word address', hint: 'Three words with full stops between them.' },
    { name: 'Website, Photo', hint: 'Links to a page and to a picture.' },
    { name: 'ID, Revision', hint: 'An export has them. Leave both empty for a new venue.' },
    { name: 'Subcategory', isWide: true, hint: `${SUBCATEGORY_LIST}.` },
  ];

  return (
    <Section
      title="Columns"
      description="In any order. A column that you leave out stays as it is; an empty cell clears its value."
    >
      <Box component="dl" sx={gridStyle}>
        {columns.map(({ name, isRequired, isWide, hint }) => (
          <Box key={name} sx={{ gridColumn: isWide ? '1 / -1' : undefined }}>
            <Stack component="dt" direction="row" sx={{ alignItems: 'center', gap: 1, mb: 0.25 }}>
              <Typography variant="subtitle1" component="span">
                {name}
              </Typography>
              {isRequired && <StatusChip label="Required" tone="primary" />}
            </Stack>
            <Typography component="dd" variant="body2" color="textSecondary">
              {hint}
            </Typography>
          </Box>
        ))}
      </Box>
    </Section>
  );
}
