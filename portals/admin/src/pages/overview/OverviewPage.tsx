import StorefrontIcon from '@mui/icons-material/StorefrontOutlined';
import { Box, Button } from '@mui/material';
import type { Overview } from '@rambla/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useCity } from '../../api/city';
import { requestJson } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryGate } from '../../components/QueryGate';
import { Section } from '../../components/Section';
import { toRem } from '../../theme/units';
import { FigureCard, type FigureCardProps } from './FigureCard';
import { getPublishedFigures, getUrgentFigures, getVenueGapFigures } from './overviewFigures';

const gridStyle = {
  display: 'flex',
  flexWrap: 'wrap',
  gap: 1.5,
  '& > *': { flex: `1 1 ${toRem(200)}` },
};

function FigureGrid({ figures }: Readonly<{ figures: FigureCardProps[] }>): ReactElement {
  return (
    <Box sx={gridStyle}>
      {figures.map((figure) => (
        <FigureCard key={figure.path} {...figure} />
      ))}
    </Box>
  );
}

function OverviewFigures({ overview }: Readonly<{ overview: Overview }>): ReactElement {
  if (overview.venues.total === 0) {
    return (
      <EmptyState
        Icon={StorefrontIcon}
        title="The guide has no venues yet"
        description="Load a spreadsheet to add them all at once."
        action={
          <Button component={Link} to="/import" variant="contained">
            Import venues
          </Button>
        }
      />
    );
  }
  return (
    <>
      <Section
        title="Needs attention"
        description="Extend an offer before it ends, and mend a trail that has lost a stop."
      >
        <FigureGrid figures={getUrgentFigures(overview)} />
      </Section>
      <Section title="Venues to complete" description="A venue without hours never shows as open.">
        <FigureGrid figures={getVenueGapFigures(overview)} />
      </Section>
      <Section title="In the guide" description="What phones get at their next refresh.">
        <FigureGrid figures={getPublishedFigures(overview)} />
      </Section>
    </>
  );
}

export function OverviewPage(): ReactElement {
  const city = useCity();
  const query = useQuery({
    queryKey: ['overview'],
    queryFn: ({ signal }) => requestJson<Overview>('/overview', { signal }),
  });
  return (
    <>
      <PageHeader title="Overview" subtitle={`What needs work in the ${city.name} guide.`} />
      <QueryGate query={query}>{(overview) => <OverviewFigures overview={overview} />}</QueryGate>
    </>
  );
}
