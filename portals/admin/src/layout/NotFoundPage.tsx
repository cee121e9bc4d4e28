import SignpostIcon from '@mui/icons-material/SignpostOutlined';
import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/PageHeader';

export function NotFoundPage(): ReactElement {
  return (
    <>
      <PageHeader title="Page not found" />
      <EmptyState
        Icon={SignpostIcon}
        title="There’s nothing at this address"
        description="Check the link, or start again from the overview."
        action={
          <Button variant="contained" component={Link} to="/">
            Go to the overview
          </Button>
        }
      />
    </>
  );
}
