import { createTrailInputSchema, type TrailInput, type TrailTheme } from '@rambla/core';
import type { EditorDefinition } from '../../editing/editor.types';
import { createFieldUnit, createListUnits } from '../../editing/mergeUnits';

export const THEME_LABELS: Record<TrailTheme, string> = {
  art: 'Art',
  architecture: 'Architecture',
  entertainment: 'Entertainment',
};

/** `venueId` is empty for a stop that is not at a venue. */
export type StopValues = Required<TrailInput['stops'][number]>;

export interface TrailValues extends Omit<TrailInput, 'stops'> {
  stops: StopValues[];
}

export function getStopTitle({ name }: StopValues): string {
  return name.trim() || 'Unnamed stop';
}

export const trailEditor: EditorDefinition<'trails', TrailValues> = {
  kind: 'trails',
  noun: 'trail',
  hasDrafts: true,
  deletionNotice: 'It disappears from the app, also for people who have started it.',
  emptyValues: { title: '', theme: 'art', description: '', stops: [] },
  toValues: ({ title, theme, description, stops }) => ({
    title,
    theme,
    description,
    stops: stops.map(({ id, venueId = '', name, lat, lng, text }) => {
      return { id, venueId, name, lat, lng, text };
    }),
  }),
  toData: (values) => ({
    ...values,
    stops: values.stops.map((stop) => ({ ...stop, venueId: stop.venueId || undefined })),
  }),
  createSchema: createTrailInputSchema,
  createMergeUnits: (versions) => [
    createFieldUnit('Title', ['title']),
    createFieldUnit('Theme', ['theme'], ({ theme }) => THEME_LABELS[theme]),
    createFieldUnit('Description', ['description']),
    ...createListUnits<'stops', StopValues, TrailValues>(versions, {
      name: 'stops',
      noun: 'Stop',
      getItemTitle: getStopTitle,
      describeItem: ({ name, text, lat, lng }) => `${name}\n${text}\nPin: ${lat}, ${lng}`,
    }),
  ],
};
