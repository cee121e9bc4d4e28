const ABSENT_INDEX = -1;

interface Column {
  distinctValues: unknown[];
  /** For each record, the index of its value in `distinctValues`, or `ABSENT_INDEX`. */
  valueIndices: number[];
}

/**
 * JSON records with each field's distinct values stored once. Venues repeat their streets, districts
 * and hours, so the table is a fraction of their size, and the decoded records share those values.
 */
export interface ColumnTable {
  recordCount: number;
  columns: Record<string, Column>;
}

type JsonRecord = Record<string, unknown>;

function encodeColumn(records: readonly JsonRecord[], field: string): Column {
  const distinctValues: unknown[] = [];
  const indicesByJson = new Map<string, number>();
  const valueIndices = records.map(({ [field]: value }) => {
    if (value === undefined) return ABSENT_INDEX;
    const json = JSON.stringify(value);
    if (!indicesByJson.has(json)) indicesByJson.set(json, distinctValues.push(value) - 1);
    return indicesByJson.get(json)!;
  });
  return { distinctValues, valueIndices };
}

export function encodeColumnTable(records: readonly JsonRecord[]): ColumnTable {
  const fields = new Set<string>();
  for (const record of records) for (const field in record) fields.add(field);
  return {
    recordCount: records.length,
    columns: Object.fromEntries([...fields].map((field) => [field, encodeColumn(records, field)])),
  };
}

export function decodeColumnTable({ recordCount, columns }: ColumnTable): JsonRecord[] {
  const records = Array.from({ length: recordCount }, (): JsonRecord => ({}));
  for (const [field, { distinctValues, valueIndices }] of Object.entries(columns)) {
    for (let recordIndex = 0; recordIndex < recordCount; recordIndex++) {
      const valueIndex = valueIndices[recordIndex]!;
      if (valueIndex !== ABSENT_INDEX) records[recordIndex]![field] = distinctValues[valueIndex];
    }
  }
  return records;
}
