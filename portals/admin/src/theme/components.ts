import type { Components, Theme } from '@mui/material';
import type {} from '@mui/material/themeCssVarsAugmentation';
import { fontSizes, fontWeights, radii } from '@rambla/tokens';
import { getTonalFill } from './palette';

const CONTROL_HEIGHT = 40;
const POPUP_STYLE = {
  marginBlock: 4,
  border: '1px solid var(--mui-palette-divider)',
  boxShadow: 'var(--mui-shadows-6)',
};

const fieldComponents: Components<Theme> = {
  MuiTextField: { defaultProps: { size: 'small', fullWidth: true } },
  MuiAutocomplete: { defaultProps: { size: 'small' }, styleOverrides: { paper: POPUP_STYLE } },
  MuiInputLabel: {
    defaultProps: { shrink: true },
    styleOverrides: {
      root: ({ theme }) => ({
        position: 'static',
        maxWidth: 'none',
        marginBottom: 6,
        transform: 'none !important',
        pointerEvents: 'auto',
        fontSize: fontSizes.meta,
        fontWeight: fontWeights.bold,
        color: theme.vars.palette.text.primary,
      }),
    },
  },
  MuiOutlinedInput: {
    styleOverrides: {
      root: ({ theme }) => ({
        minHeight: CONTROL_HEIGHT,
        borderRadius: radii.input,
        backgroundColor: theme.vars.palette.background.paper,
      }),
      notchedOutline: ({ theme }) => ({
        borderColor: theme.vars.palette.outline,
        '& legend': { maxWidth: 0 },
      }),
      input: ({ theme }) => ({
        '&::placeholder': { color: theme.vars.palette.text.secondary, opacity: 1 },
      }),
    },
  },
  MuiFormHelperText: { styleOverrides: { root: { marginInline: 2, fontSize: fontSizes.meta } } },
};

const controlComponents: Components<Theme> = {
  MuiButtonBase: {
    styleOverrides: {
      root: ({ theme }) => ({
        '&.Mui-focusVisible': {
          outline: `2px solid ${theme.vars.palette.primary.main}`,
          outlineOffset: 1,
        },
      }),
    },
  },
  MuiButton: {
    defaultProps: { disableElevation: true, disableFocusRipple: true },
    styleOverrides: {
      root: ({ theme }) => ({
        minHeight: CONTROL_HEIGHT,
        paddingInline: 18,
        flexShrink: 0,
        borderRadius: radii.pill,
        variants: [
          { props: { size: 'small' }, style: { minHeight: 32, paddingInline: 12 } },
          {
            props: { variant: 'contained', color: 'primary' },
            style: {
              '--variant-containedBg': `${theme.vars.palette.brand.main} !important`,
              '--variant-containedColor': theme.vars.palette.brand.contrastText,
              '&:hover': { filter: 'brightness(0.92)' },
            },
          },
        ],
      }),
    },
  },
  MuiToggleButtonGroup: {
    defaultProps: { size: 'small', exclusive: true },
    styleOverrides: {
      root: ({ theme }) => ({
        gap: 2,
        padding: 3,
        maxWidth: '100%',
        overflowX: 'auto',
        borderRadius: radii.pill,
        backgroundColor: theme.vars.palette.background.soft,
        '& .MuiToggleButton-root': {
          margin: 0,
          border: 0,
          padding: '6px 14px',
          flexShrink: 0,
          whiteSpace: 'nowrap',
          borderRadius: radii.pill,
          color: theme.vars.palette.text.secondary,
          '&.Mui-selected, &.Mui-selected:hover': {
            color: theme.vars.palette.text.primary,
            backgroundColor: theme.vars.palette.background.paper,
          },
        },
      }),
    },
  },
  MuiChip: { styleOverrides: { root: { fontWeight: fontWeights.bold } } },
  MuiLink: {
    defaultProps: { underline: 'hover' },
    styleOverrides: { root: { fontWeight: fontWeights.bold } },
  },
};

const surfaceComponents: Components<Theme> = {
  MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
  MuiPopover: { styleOverrides: { paper: POPUP_STYLE } },
  MuiDialog: { styleOverrides: { paper: { borderRadius: radii.dialog } } },
  MuiDialogTitle: {
    defaultProps: { variant: 'h2' },
    styleOverrides: { root: { padding: '24px 24px 12px' } },
  },
  MuiDialogActions: { styleOverrides: { root: { padding: '8px 24px 24px', flexWrap: 'wrap' } } },
  MuiTooltip: { styleOverrides: { tooltip: { borderRadius: 8, fontSize: fontSizes.meta } } },
  MuiTableCell: {
    styleOverrides: {
      root: ({ theme }) => ({ borderColor: theme.vars.palette.divider }),
      head: ({ theme }) => ({
        fontWeight: fontWeights.bold,
        color: theme.vars.palette.text.secondary,
      }),
    },
  },
  MuiAlert: {
    styleOverrides: {
      action: { alignItems: 'center', paddingTop: 0 },
      root: ({ theme, ownerState: { severity = 'success' } }) => ({
        borderRadius: radii.tile,
        fontWeight: fontWeights.medium,
        color: theme.vars.palette.text.primary,
        backgroundColor: getTonalFill(severity === 'info' ? 'primary' : severity),
        '& .MuiAlert-icon': { color: theme.vars.palette[severity].main },
      }),
    },
  },
  MuiCssBaseline: {
    styleOverrides: {
      '@media (prefers-reduced-motion: reduce)': {
        '*, *::before, *::after': { transitionDuration: '0s !important' },
      },
    },
  },
};

export const components = { ...fieldComponents, ...controlComponents, ...surfaceComponents };
