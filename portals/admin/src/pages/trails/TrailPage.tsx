import type { ReactElement } from 'react';
import { RecordEditorPage } from '../../editing/RecordEditorPage';
import { trailEditor } from './trailEditor';
import { TrailForm } from './TrailForm';

export function TrailPage(): ReactElement {
  return (
    <RecordEditorPage definition={trailEditor}>
      <TrailForm />
    </RecordEditorPage>
  );
}
