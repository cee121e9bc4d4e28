import { createContext, useContext } from 'react';

export const ListedRecordIdContext = createContext<string | undefined>(undefined);

/** The id of the record in the enclosing `RecordEditor`, unless it is unsaved or deleted. */
export function useListedRecordId(): string | undefined {
  return useContext(ListedRecordIdContext);
}
