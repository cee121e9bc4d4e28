import type { ReactElement } from 'react';
import { EditorColumns } from '../../editing/EditorColumns';
import { RecordEditorPage } from '../../editing/RecordEditorPage';
import { useListedRecordId } from '../../editing/useListedRecordId';
import { DetailsSection } from './form/DetailsSection';
import { HoursSection } from './form/HoursSection';
import { LocationSection } from './form/LocationSection';
import { OffersSection } from './form/OffersSection';
import { PhotoSection } from './form/PhotoSection';
import { TodaySection } from './form/TodaySection';
import { venueEditor } from './form/venueEditor';

function VenueForm(): ReactElement {
  const venueId = useListedRecordId();
  return (
    <EditorColumns
      aside={
        <>
          <TodaySection />
          <HoursSection />
          {venueId && <OffersSection venueId={venueId} />}
        </>
      }
      template="1fr 1fr"
    >
      <DetailsSection />
      <LocationSection />
      <PhotoSection />
    </EditorColumns>
  );
}

export function VenuePage(): ReactElement {
  return (
    <RecordEditorPage definition={venueEditor}>
      <VenueForm />
    </RecordEditorPage>
  );
}
