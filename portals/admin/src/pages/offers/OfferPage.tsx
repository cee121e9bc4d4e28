import { useMemo, type ReactElement } from 'react';
import { useLocation } from 'react-router';
import { useCity } from '../../api/city';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { EditorColumns } from '../../editing/EditorColumns';
import { RecordEditorPage } from '../../editing/RecordEditorPage';
import { DateTimeFields } from './DateTimeFields';
import { createOfferEditor } from './offerEditor';
import { OfferPreview } from './OfferPreview';
import { OfferTitleField } from './OfferTitleField';
import { OfferVenueField } from './OfferVenueField';

export function OfferPage(): ReactElement {
  const { name: cityName, timeZone } = useCity();
  // A venue's page links here with its id.
  const venueId: string = useLocation().state?.venueId ?? '';
  const definition = useMemo(() => createOfferEditor(timeZone, venueId), [timeZone, venueId]);
  return (
    <RecordEditorPage definition={definition}>
      <EditorColumns isAsideSticky aside={<OfferPreview />}>
        <Section title="Details">
          <OfferVenueField />
          <OfferTitleField />
          <FormTextField
            name="terms"
            label="Terms"
            placeholder="Who can use it, when and how"
            multiline
            minRows={4}
          />
        </Section>
        <Section
          title="Dates"
          description={`In ${cityName} time. Leave a time empty to include the whole day.`}
        >
          <DateTimeFields name="startsAt" dateLabel="First day" timeLabel="From (optional)" />
          <DateTimeFields name="endsAt" dateLabel="Last day" timeLabel="Until (optional)" />
        </Section>
      </EditorColumns>
    </RecordEditorPage>
  );
}
