import { Box } from '@mui/material';
import type { ChangeSet } from '@rambla/core';
import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { ChangeSetItem } from './ChangeSetItem';
import type { HistoryFilter } from './useHistory';

interface HistoryDaysProps {
  changeSets: ChangeSet[];
  filter: HistoryFilter;
}

const listStyle = {
  m: 0,
  my: -1.5,
  p: 0,
  listStyle: 'none',
  '& > li + li': { borderTop: 1, borderColor: 'divider' },
};

/** One section for each city date. */
export function HistoryDays({ changeSets, filter }: Readonly<HistoryDaysProps>): ReactElement[] {
  const formatInstant = useInstantFormatter();
  const changeSetsByDay = new Map<string, ChangeSet[]>();
  for (const changeSet of changeSets) {
    const day = formatInstant(changeSet.createdAt, 'EEEE d MMMM yyyy');
    changeSetsByDay.set(day, [...(changeSetsByDay.get(day) ?? []), changeSet]);
  }

  return [...changeSetsByDay].map(([day, changeSetsOfDay]) => (
    <Section key={day} title={day}>
      <Box component="ul" sx={listStyle}>
        {changeSetsOfDay.map((changeSet) => (
          <ChangeSetItem key={changeSet.version} changeSet={changeSet} filter={filter} />
        ))}
      </Box>
    </Section>
  ));
}
