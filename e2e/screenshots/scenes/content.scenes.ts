import { MONDAY_MORNING } from '@rambla/dev/src/testing/contentFixtures';
import { createSampleContent } from '@rambla/dev/src/samples/createSampleContent';
import { TEST_EDITOR } from '@rambla/dev/src/testLogins';
import type { ContentChange } from '@rambla/server/src/modules/content/content.types';
import { writeRecord } from '@rambla/server/src/modules/content/writeContent';
import { BackOffice } from '../../support/BackOffice';
import { chooseCsv, createVenueLine, VENUE_HEADINGS } from '../../support/importFile';
import type { Scene, SceneContext } from '../scene';

const { venues, offers, trails } = createSampleContent(new Date(MONDAY_MORNING));

const NEW_VENUE_LINES = ['Librería del Puerto', 'Almacén Sarandí', 'Casa de los Mates'].map(
  (name, index) => createVenueLine(name, 420 + index * 14),
);

function listSampleEdits(): ContentChange[] {
  const [venue, offer, trail] = [venues[0]!, offers[0]!, trails[0]!];
  const save = { action: 'save', baseRevision: 1 } as const;
  const openingHours = [1, 2, 3, 4, 5].map((day) => ({ day, opens: '09:00', closes: '18:30' }));
  const stopVenueId = trail.stops.find(({ venueId }) => venueId)!.venueId!;
  return [
    { ...save, kind: 'trails', id: trail.id, data: trail, isDraft: true },
    { ...save, kind: 'offers', id: offer.id, data: { ...offer, endsAt: '2027-04-01T03:00:00Z' } },
    { action: 'delete', kind: 'venues', id: stopVenueId, baseRevision: 1 },
    { ...save, kind: 'venues', id: venue.id, data: { ...venue, openingHours, phone: undefined } },
  ];
}

async function openEditedGuide({ page, apis }: SceneContext, path: string): Promise<void> {
  const server = await apis.startServer();
  for (const change of listSampleEdits()) {
    await writeRecord(server.database.pool, TEST_EDITOR.email, change);
  }
  await new BackOffice(page).launch(server, path);
}

async function openEmptyGuide({ page, apis }: SceneContext, path: string): Promise<void> {
  await new BackOffice(page).launch(await apis.startServer({ content: {} }), path);
}

async function previewCsv(context: SceneContext, lines: string[]): Promise<void> {
  await openEditedGuide(context, 'import');
  await chooseCsv(context.page, lines, 'Ciudad Vieja survey.csv');
}

function createScene(name: string, expectedText: string, open: Scene['prepare']): Scene {
  return {
    name: `admin-${name}`,
    isDesktop: true,
    isWebPage: true,
    async prepare(context) {
      await open(context);
      await context.page.getByText(expectedText).first().waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createScene('overview', 'Needs attention', (context) => openEditedGuide(context, '')),
  createScene('overview-empty', 'no venues yet', (context) => openEmptyGuide(context, '')),
  createScene('history', 'Unpublished', (context) => openEditedGuide(context, 'history')),
  createScene('history-record', 'Opening hours', (context) =>
    openEditedGuide(context, `history?kind=venues&recordId=${venues[0]!.id}`),
  ),
  createScene('history-empty', 'Nothing has changed', (context) =>
    openEmptyGuide(context, 'history'),
  ),
  createScene('import', 'Drop a spreadsheet', (context) => openEmptyGuide(context, 'import')),
  createScene('import-unreadable', 'No row of', (context) => previewCsv(context, ['Notes'])),
  createScene('import-preview', 'Ready to import', (context) =>
    previewCsv(context, [
      'ID;Phone;Hours;Surveyed by',
      ...venues.slice(1, 9).map(({ id }, index) => `${id};2900 010${index};Mon–Sat 9am–8pm;`),
    ]),
  ),
  createScene('import-refused', 'can’t be imported', (context) =>
    previewCsv(context, [
      VENUE_HEADINGS,
      ...NEW_VENUE_LINES,
      createVenueLine('Heladería Matriz', 510).replace('-34,9068;-56,2012', '-56,2012;-34,9068'),
      createVenueLine('Bar Zabala', 530).replace('Shop', 'Drinks').replace('9am–5pm', '9-5'),
      createVenueLine('', 544),
    ]),
  ),
  createScene('import-done', '3 venues added. Phones', async (context) => {
    await previewCsv(context, [VENUE_HEADINGS, ...NEW_VENUE_LINES]);
    await context.page.getByRole('button', { name: 'Import 3 venues' }).click();
  }),
];
