import { Alert, Button } from '@mui/material';
import type { ReactElement } from 'react';
import type { RecordOf } from '../api/records';
import { useInstantFormatter } from '../hooks/useInstantFormatter';

interface DeletedRecordAlertProps {
  record: RecordOf;
  onRestore: () => void;
}

export function DeletedRecordAlert(props: Readonly<DeletedRecordAlertProps>): ReactElement {
  const { record, onRestore } = props;
  const formatInstant = useInstantFormatter();
  return (
    <Alert
      severity="warning"
      sx={{ alignItems: 'center' }}
      action={
        <Button size="small" onClick={onRestore}>
          Restore
        </Button>
      }
    >
      {record.updatedBy} deleted this on {formatInstant(record.updatedAt)}. Phones no longer show
      it.
    </Alert>
  );
}
