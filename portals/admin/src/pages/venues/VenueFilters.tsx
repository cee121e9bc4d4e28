import { CATEGORY_LABELS, type VenueDetail, type VenueQuery } from '@rambla/core';
import type { ReactElement } from 'react';
import { FilterSelect } from '../../components/FilterSelect';
import { SearchField } from '../../components/SearchField';

const MISSING_DETAIL_LABELS: Record<VenueDetail, string> = {
  hours: 'No opening hours',
  photo: 'No photo',
  threeWordAddress: 'No three-word address',
};

interface VenueFiltersProps {
  query: VenueQuery;
  districts: readonly string[];
  onChange: (changes: Partial<Record<keyof VenueQuery, string>>) => void;
}

export function VenueFilters(props: Readonly<VenueFiltersProps>): ReactElement {
  const { query, districts, onChange } = props;
  return (
    <>
      <SearchField
        label="Search name, street or district"
        value={query.search}
        onChange={(search) => onChange({ search })}
      />
      <FilterSelect
        label="Category"
        allLabel="All categories"
        options={CATEGORY_LABELS}
        value={query.category}
        onChange={(category) => onChange({ category })}
      />
      <FilterSelect
        label="District"
        allLabel="All districts"
        options={Object.fromEntries(districts.map((district) => [district, district]))}
        value={query.district}
        onChange={(district) => onChange({ district })}
      />
      <FilterSelect
        label="Missing details"
        allLabel="Any details"
        options={MISSING_DETAIL_LABELS}
        value={query.missing}
        onChange={(missing) => onChange({ missing })}
      />
    </>
  );
}
