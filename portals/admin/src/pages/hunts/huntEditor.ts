import { createHuntInputSchema, type HuntInput } from '@rambla/core';
import type { EditorDefinition } from '../../editing/editor.types';
import { createFieldUnit, createListUnits } from '../../editing/mergeUnits';

export interface StepValues extends Omit<HuntInput['steps'][number], 'correctIndex'> {
  correctIndex: number | null;
}

export interface HuntValues {
  title: string;
  steps: StepValues[];
}

export function getStepTitle({ clue }: StepValues): string {
  return clue.trim() || 'No clue yet';
}

function describeStep(step: StepValues): string {
  const answers = step.choices.map((text, index) =>
    index === step.correctIndex ? `${text} ✓` : text,
  );
  return [
    step.clue,
    `Hint: ${step.hint}`,
    `${step.question} ${answers.join(' / ')}`,
    `Pin: ${step.targetLat}, ${step.targetLng}`,
  ].join('\n');
}

export const huntEditor: EditorDefinition<'hunts', HuntValues> = {
  kind: 'hunts',
  noun: 'hunt',
  hasDrafts: true,
  deletionNotice: 'It disappears from the app, also for people who have started it.',
  emptyValues: { title: '', steps: [] },
  toValues: ({ title, steps }) => ({
    title,
    steps: steps.map((step) => {
      const { id, targetLat, targetLng, clue, hint, question, choices, correctIndex = null } = step;
      return { id, targetLat, targetLng, clue, hint, question, choices, correctIndex };
    }),
  }),
  toData: (values) => ({
    ...values,
    steps: values.steps.map((step) => ({ ...step, correctIndex: step.correctIndex ?? undefined })),
  }),
  createSchema: createHuntInputSchema,
  createMergeUnits: (versions) => [
    createFieldUnit('Title', ['title']),
    ...createListUnits<'steps', StepValues, HuntValues>(versions, {
      name: 'steps',
      noun: 'Clue',
      getItemTitle: getStepTitle,
      describeItem: describeStep,
    }),
  ],
};
