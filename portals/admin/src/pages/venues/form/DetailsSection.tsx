import { MenuItem } from '@mui/material';
import {
  CATEGORY_LABELS,
  isSubcategory,
  SUBCATEGORIES,
  VENUE_CATEGORIES,
  type VenueCategory,
} from '@rambla/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FieldRow } from '../../../components/FieldRow';
import { FormTextField } from '../../../components/FormTextField';
import { Section } from '../../../components/Section';
import type { VenueValues } from './venueEditor';

function getSubcategoryLabel(subcategory: string): string {
  return isSubcategory(subcategory) ? SUBCATEGORIES[subcategory].label : subcategory;
}

/** Includes `currentSubcategory`, which an import may have set to any value. */
function listSubcategories(category: VenueCategory, currentSubcategory: string): string[] {
  const subcategories = Object.entries(SUBCATEGORIES)
    .filter(([, subcategory]) => subcategory.category === category)
    .map(([key]) => key);
  return [...new Set([...subcategories, currentSubcategory])]
    .filter(Boolean)
    .sort((a, b) => getSubcategoryLabel(a).localeCompare(getSubcategoryLabel(b)));
}

export function DetailsSection(): ReactElement {
  const { control, setValue } = useFormContext<VenueValues>();
  const [category, subcategory] = useWatch({ control, name: ['category', 'subcategory'] });

  function changeCategory(nextCategory: VenueCategory): void {
    setValue('category', nextCategory, { shouldDirty: true });
    setValue('subcategory', '', { shouldDirty: true });
  }

  return (
    <Section title="Details">
      <FormTextField control={control} name="name" label="Name" />
      <FieldRow>
        <FormTextField
          select
          control={control}
          name="category"
          label="Category"
          onChange={({ target }) => changeCategory(target.value as VenueCategory)}
        >
          {VENUE_CATEGORIES.map((key) => (
            <MenuItem key={key} value={key}>
              {CATEGORY_LABELS[key]}
            </MenuItem>
          ))}
        </FormTextField>
        <FormTextField
          select
          control={control}
          name="subcategory"
          label="Subcategory"
          slotProps={{ select: { displayEmpty: true } }}
        >
          <MenuItem value="">Not specified</MenuItem>
          {listSubcategories(category, subcategory).map((key) => (
            <MenuItem key={key} value={key}>
              {getSubcategoryLabel(key)}
            </MenuItem>
          ))}
        </FormTextField>
        <FormTextField control={control} name="phone" label="Phone (optional)" type="tel" />
        <FormTextField
          control={control}
          name="websiteUrl"
          label="Website (optional)"
          type="url"
          placeholder="example.com"
        />
      </FieldRow>
    </Section>
  );
}
