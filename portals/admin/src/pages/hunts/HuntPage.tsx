import type { ReactElement } from 'react';
import { RecordEditorPage } from '../../editing/RecordEditorPage';
import { huntEditor } from './huntEditor';
import { HuntForm } from './HuntForm';

export function HuntPage(): ReactElement {
  return (
    <RecordEditorPage definition={huntEditor}>
      <HuntForm />
    </RecordEditorPage>
  );
}
