import { fontWeights, radii } from '@rambla/tokens';

export const gridStyle = {
  '--DataGrid-rowBorderColor': 'var(--mui-palette-divider)',
  '& .MuiDataGrid-columnHeader, & .MuiDataGrid-columnHeaders .MuiDataGrid-filler': {
    bgcolor: 'background.default',
  },
  '& .MuiDataGrid-footerContainer': { borderColor: 'divider' },
  bgcolor: 'background.paper',
  maxHeight: '100%',
  overflow: 'hidden',
  borderColor: 'divider',
  borderRadius: `${radii.tile}px`,
  fontWeight: fontWeights.medium,
  '& .MuiDataGrid-columnHeaderTitle': { fontWeight: fontWeights.bold, color: 'text.secondary' },
  // Lets the browser reuse the paint of unchanged rows while the table scrolls.
  '& .MuiDataGrid-row': { contain: 'paint' },
  '& .MuiDataGrid-columnSeparator': { display: 'none' },
  '& :is(.MuiDataGrid-cell, .MuiDataGrid-columnHeader)': {
    px: 2,
    '&.is-compact': { p: 1.5, '& > div': { alignItems: 'flex-start' } },
    '&:focus-within:not(:focus-visible)': { outline: 'none' },
  },
};
