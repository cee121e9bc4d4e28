import type { ReactElement } from 'react';
import { EditorColumns } from '../../editing/EditorColumns';
import { RecordEditorPage } from '../../editing/RecordEditorPage';
import { DetailsSection } from './form/DetailsSection';
import { HoursSection } from './form/HoursSection';
import { LocationSection } from './form/LocationSection';
import { PhotoSection } from './form/PhotoSection';
import { TodaySection } from './form/TodaySection';
import { venueEditor } from './form/venueEditor';

export function VenuePage(): ReactElement {
  return (
    <RecordEditorPage definition={venueEditor}>
      <EditorColumns
        aside={
          <>
            <LocationSection />
            <PhotoSection />
          </>
        }
      >
        <DetailsSection />
        <TodaySection />
        <HoursSection />
      </EditorColumns>
    </RecordEditorPage>
  );
}
