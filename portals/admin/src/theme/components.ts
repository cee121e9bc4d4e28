import type { Components, Theme } from '@mui/material';
import type {} from '@mui/material/themeCssVarsAugmentation';
import { fontSizes, fontWeights, radii } from '@rambla/tokens';
import { getTonalFill } from './palette';
import { toRem } from './units';

const CONTROL_HEIGHT = toRem(40);
const DIALOG_MARGIN = 12;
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
        fontSize: toRem(fontSizes.meta),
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
  // The padding for the arrow is fixed in pixels, so the arrow is too.
  MuiSelect: { styleOverrides: { icon: { width: 24, height: 24, top: 'calc(50% - 12px)' } } },
  MuiFormHelperText: {
    styleOverrides: { root: { marginInline: 2, fontSize: toRem(fontSizes.meta) } },
  },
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
        paddingInline: toRem(18),
        maxWidth: '100%',
        flexShrink: 0,
        borderRadius: radii.pill,
        variants: [
          { props: { size: 'small' }, style: { minHeight: toRem(32), paddingInline: toRem(12) } },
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
      startIcon: { '& > :nth-of-type(1)': { fontSize: toRem(fontSizes.section) } },
    },
  },
  MuiMenuItem: { styleOverrides: { root: { whiteSpace: 'normal' } } },
  MuiToggleButtonGroup: {
    defaultProps: { size: 'small', exclusive: true },
    styleOverrides: {
      root: ({ theme }) => ({
        gap: 2,
        padding: 3,
        maxWidth: '100%',
        borderRadius: radii.pill,
        backgroundColor: theme.vars.palette.background.soft,
        '& .MuiToggleButton-root': {
          margin: 0,
          border: 0,
          padding: `${toRem(6)} ${toRem(14)}`,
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
  MuiChip: {
    styleOverrides: {
      root: {
        height: 'auto',
        minHeight: toRem(24),
        borderRadius: toRem(12),
        fontWeight: fontWeights.bold,
        lineHeight: 'normal',
      },
      label: { paddingInline: toRem(8), whiteSpace: 'normal' },
    },
  },
  MuiLink: {
    defaultProps: { underline: 'hover' },
    styleOverrides: { root: { fontWeight: fontWeights.bold } },
  },
};

const surfaceComponents: Components<Theme> = {
  MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
  MuiPopover: { styleOverrides: { paper: POPUP_STYLE } },
  MuiDialog: {
    styleOverrides: {
      paper: {
        width: `calc(100% - ${2 * DIALOG_MARGIN}px)`,
        maxHeight: `calc(100% - ${2 * DIALOG_MARGIN}px)`,
        margin: DIALOG_MARGIN,
        borderRadius: radii.dialog,
      },
    },
  },
  MuiDialogTitle: {
    defaultProps: { variant: 'h2' },
    styleOverrides: { root: { padding: '24px 24px 12px' } },
  },
  MuiDialogActions: {
    defaultProps: { disableSpacing: true },
    styleOverrides: {
      root: ({ theme }) => ({
        padding: '8px 24px 24px',
        flexWrap: 'wrap',
        gap: theme.spacing(1),
        [theme.breakpoints.down('sm')]: { '& > *': { flexGrow: 1 } },
      }),
    },
  },
  MuiTooltip: { styleOverrides: { tooltip: { borderRadius: 8, fontSize: toRem(fontSizes.meta) } } },
  MuiAlert: {
    styleOverrides: {
      icon: { fontSize: toRem(22) },
      message: { flex: `1 1 ${toRem(150)}` },
      action: { alignItems: 'center', paddingTop: 0 },
      root: ({ theme, ownerState: { severity = 'success' } }) => ({
        flexWrap: 'wrap',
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
      body: { overflowWrap: 'break-word' },
      '@media (prefers-reduced-motion: reduce)': {
        '*, *::before, *::after': { transitionDuration: '0s !important' },
      },
    },
  },
};

export const components = { ...fieldComponents, ...controlComponents, ...surfaceComponents };
