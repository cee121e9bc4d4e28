import { MAX_OFFER_TITLE_LENGTH } from '@rambla/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import type { OfferValues } from './offerEditor';

export function OfferTitleField(): ReactElement {
  const title = useWatch<OfferValues, 'title'>({ name: 'title' });
  return (
    <FormTextField
      name="title"
      label="Title"
      placeholder="What people get"
      helperText={`${title.trim().length} of ${MAX_OFFER_TITLE_LENGTH} characters`}
    />
  );
}
