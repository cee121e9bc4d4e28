import { formatOpeningHours } from './formatOpeningHours';
import type { FieldChange } from './history.types';
import { CATEGORY_LABELS, isSubcategory, SUBCATEGORIES } from './subcategories';
import type { OpeningPeriod, VenueCategory } from './venue.schema';

export interface FieldChangeDescription {
  /** The record's field, or the field of one of its stops or steps. */
  field: string;
  label: string;
  /** Empty if the field had no value. */
  before: string;
  after: string;
}

const FIELD_LABELS: Record<string, string> = {
  id: 'ID',
  lat: 'Latitude',
  lng: 'Longitude',
  threeWordAddress: 'Three-word address',
  websiteUrl: 'Website',
  photoUrl: 'Photo',
  statusOverride: 'Status',
  statusOverrideDate: 'Status date',
  venueId: 'Venue',
  startsAt: 'Starts',
  endsAt: 'Ends',
  lengthMeters: 'Length in metres',
};

/** The back office's labels for the fields of a stop or a step. */
const ITEM_FIELD_LABELS: Record<string, string> = {
  text: 'Story',
  clue: 'Text',
  targetLat: 'Latitude',
  targetLng: 'Longitude',
  choices: 'Answers',
  correctIndex: 'Correct answer',
};

function toSentenceCase(camelCaseText: string): string {
  const words = camelCaseText.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getFieldLabel(field: string): string {
  return FIELD_LABELS[field] ?? toSentenceCase(field);
}

function formatValue(field: string, value: unknown): string {
  if (value === undefined || value === null) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'openingHours') return formatOpeningHours(value as OpeningPeriod[]);
  if (field === 'category') return CATEGORY_LABELS[value as VenueCategory];
  if (field === 'correctIndex') return `Answer ${Number(value) + 1}`;
  if (Array.isArray(value)) return value.join(', ');

  const text = String(value);
  if (field === 'subcategory' && isSubcategory(text)) return SUBCATEGORIES[text].label;
  return field === 'statusOverride' || field === 'theme' ? toSentenceCase(text) : text;
}

type ListItem = { id: string; name?: string; clue?: string } & Record<string, unknown>;

/** Lists the items if any was added, removed or moved, and the changed fields of each other one. */
function describeListChange({ field, before, after }: FieldChange): FieldChangeDescription[] {
  const previousItems = (before ?? []) as ListItem[];
  const nextItems = (after ?? []) as ListItem[];
  const itemLabel = field === 'stops' ? 'Stop' : 'Clue';

  const descriptions = nextItems.flatMap((item, index) => {
    const previousItem = previousItems.find(({ id }) => id === item.id);
    if (!previousItem) return [];
    return Object.keys({ ...previousItem, ...item })
      .filter((key) => key !== 'order')
      .map((key) => ({
        field: key,
        label: `${itemLabel} ${index + 1}: ${(ITEM_FIELD_LABELS[key] ?? getFieldLabel(key)).toLowerCase()}`,
        before: formatValue(key, previousItem[key]),
        after: formatValue(key, item[key]),
      }))
      .filter((description) => description.before !== description.after);
  });

  const joinIds = (items: ListItem[]): string => items.map(({ id }) => id).join();
  if (joinIds(previousItems) === joinIds(nextItems)) return descriptions;

  const formatItems = (items: ListItem[]): string =>
    items.map(({ name, clue }, index) => `${index + 1}. ${name ?? clue ?? ''}`).join('\n');
  return [
    {
      field,
      label: `${itemLabel}s`,
      before: formatItems(previousItems),
      after: formatItems(nextItems),
    },
    ...descriptions,
  ];
}

/** Puts a change in an editor's words. A trail's stops or a hunt's steps may give several lines. */
export function describeFieldChange(change: FieldChange): FieldChangeDescription[] {
  const { field, before, after } = change;
  if (field === 'stops' || field === 'steps') return describeListChange(change);
  return [
    {
      field,
      label: getFieldLabel(field),
      before: formatValue(field, before),
      after: formatValue(field, after),
    },
  ];
}
