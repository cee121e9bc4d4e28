import { isDeepStrictEqual } from 'node:util';
import type { ImportProblem } from '@rambla/core';
import type { Queryable } from '../../../database/pool';
import { findRecords } from '../../content/records.repository';
import { splitIntoBatches } from '../../content/splitIntoBatches';
import { assertRowCount, FileError } from '../FileError';
import type { ImportSource, PlanContext, PlannedRow, SheetRow } from '../import.types';
import { createDuplicateCheck, planRow, refuseRow } from '../planRow';
import { findLatestRevisions, type Revision } from '../revisions.repository';
import { listVenueSummaries } from '../venues.repository';
import { findHeaderRow, readHeader, type Header } from './header';
import { matchVenues, type VenueMatch } from './matchVenues';
import { applyVenueRow, readVenueRow, type VenueRow } from './readVenueRow';
import { hasGroupingText, unifySpellings } from './unifySpellings';

interface MatchedRow extends VenueMatch {
  venueRow: VenueRow;
}

const AMBIGUOUS_MATCH: ImportProblem = {
  column: 'ID',
  message: 'Several venues have this name and address. Add the ID, which an export shows.',
};

function isOlderThan({ texts }: VenueRow, stored: { revision: number } | undefined): boolean {
  return Boolean(stored && texts.revision && Number(texts.revision) < stored.revision);
}

/** An old export must not undo what another editor has changed since. */
function findStaleRevision(
  venueRow: VenueRow,
  revisionByOther: Revision | undefined,
): ImportProblem | undefined {
  if (!revisionByOther || !isOlderThan(venueRow, revisionByOther)) return undefined;
  return {
    column: 'Revision',
    message: `${revisionByOther.author} changed this venue after the export. Remove the row to keep their change, or empty this cell to overwrite it.`,
  };
}

/** Also unifies the spellings in `rows`, which depend on the matches. */
async function matchRows(
  database: Queryable,
  rows: VenueRow[],
  header: Header,
): Promise<MatchedRow[]> {
  const needsOtherVenues = rows.some((row) => !row.texts.id || hasGroupingText(row));
  const venues = needsOtherVenues ? await listVenueSummaries(database) : [];
  const matches = matchVenues(rows, header, venues);
  unifySpellings(
    rows,
    matches.map(({ id }) => id),
    venues.filter(({ isDeleted }) => !isDeleted),
  );
  return matches.map(({ id, isAmbiguous }, index) => ({ id, isAmbiguous, venueRow: rows[index]! }));
}

async function* planVenueRows(
  database: Queryable,
  rows: VenueRow[],
  header: Header,
  { city, author }: PlanContext,
): AsyncGenerator<PlannedRow[]> {
  const findDuplicate = createDuplicateCheck();

  for (const batch of splitIntoBatches(await matchRows(database, rows, header))) {
    const ids = batch.map(({ id }) => id);
    const recordsById = await findRecords(database, 'venues', ids);
    // Only a venue that has changed since the export can have been changed by another editor.
    const changedIds = batch
      .filter(({ id, venueRow }) => isOlderThan(venueRow, recordsById.get(id)))
      .map(({ id }) => id);
    const revisionsByOthers = await findLatestRevisions(database, changedIds, author);

    yield batch.map(({ id, isAmbiguous, venueRow }) => {
      const record = recordsById.get(id);
      const label = { row: venueRow.row, title: venueRow.texts.name || record?.data.name || '' };
      if (venueRow.problems.length > 0) return refuseRow(label, venueRow.problems);

      const matchProblem = isAmbiguous ? AMBIGUOUS_MATCH : findDuplicate(id, label.row);
      if (matchProblem) return refuseRow(label, [matchProblem]);

      const values = applyVenueRow(venueRow, record?.data);
      const plannedRow = planRow({ ...label, ...values, kind: 'venues', id }, record, city);
      const staleRevision =
        plannedRow.change && findStaleRevision(venueRow, revisionsByOthers.get(id));
      return staleRevision ? refuseRow(label, [staleRevision]) : plannedRow;
    });
  }
}

export function createSpreadsheetSource(sheetRows: SheetRow[]): ImportSource {
  const headerRow = findHeaderRow(sheetRows);
  if (!headerRow) {
    throw new FileError(
      'No row of column headings was found. The file needs a Name or ID column and at least one more from the template, such as Street.',
    );
  }
  const header = readHeader(headerRow);
  const dataRows = sheetRows.filter(
    ({ row, cells }) => row > headerRow.row && !isDeepStrictEqual(cells, headerRow.cells),
  );
  if (dataRows.length === 0) throw new FileError('This file has column headings but no venues.');
  assertRowCount(dataRows.length);

  const rows = dataRows.map((sheetRow) => readVenueRow(sheetRow, header));
  return {
    kind: 'venues',
    isFromCityFiles: false,
    ignoredColumns: header.ignoredColumns,
    planRows: (database, context) => planVenueRows(database, rows, header, context),
  };
}
