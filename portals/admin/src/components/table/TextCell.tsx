import { styled } from '@mui/material';
import type { MouseEvent, ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

interface TextCellProps {
  text: string;
  detail?: string;
  /** Makes `text` a link to the page that a click on its row opens. */
  path?: string;
  leading?: ReactNode;
  /** A third line, for a compact row. */
  children?: ReactNode;
}

// Cells mount while the table scrolls, so they use one static style instead of `sx`.
const CellRoot = styled('div')(({ theme }) => ({
  ...theme.typography.body2,
  display: 'flex',
  alignItems: 'center',
  gap: theme.spacing(1.5),
  height: '100%',
  '& > div:last-of-type': { minWidth: 0 },
  '& p': { margin: 0, overflow: 'hidden', textOverflow: 'ellipsis' },
  '& p + p': { color: theme.vars.palette.text.secondary },
  '& footer': { marginTop: theme.spacing(0.5) },
  '& a': {
    ...theme.typography.subtitle1,
    color: 'inherit',
    textDecoration: 'none',
    '&:hover, &:focus-visible': { textDecoration: 'underline' },
  },
}));

/** Leaves a plain click to the row, and a click for a new tab or window to the browser. */
function handleLinkClick(event: MouseEvent): void {
  if (event.ctrlKey || event.metaKey || event.shiftKey) event.stopPropagation();
  else event.preventDefault();
}

/** Two lines, each cut to the cell's width. */
export function TextCell(props: Readonly<TextCellProps>): ReactElement {
  const { text, detail, path, leading, children } = props;
  return (
    <CellRoot>
      {leading}
      <div>
        <p title={text}>
          {path ? (
            <Link to={path} onClick={handleLinkClick}>
              {text}
            </Link>
          ) : (
            text
          )}
        </p>
        <p title={detail}>{detail}</p>
        {children && <footer>{children}</footer>}
      </div>
    </CellRoot>
  );
}
