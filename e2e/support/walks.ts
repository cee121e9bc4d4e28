import { readFileSync } from 'node:fs';
import { getStepTarget, huntSchema, trailSchema, type Hunt, type HuntStep } from '@rambla/core';
import type { Phone } from './Phone';

function readCityJson(fileName: string): unknown {
  return JSON.parse(
    readFileSync(new URL(`../../cities/montevideo/${fileName}`, import.meta.url), 'utf8'),
  );
}

export const cityTrails = trailSchema.array().parse(readCityJson('trails.json'));
export const cityHunts = huntSchema.array().parse(readCityJson('hunts.json'));

/** Walks to the target of `step`, and answers its question correctly. */
export async function solveHuntStep(phone: Phone, step: HuntStep): Promise<void> {
  await phone.page.getByTestId('clue-card').getByText(step.clue).waitFor();
  await phone.update({ position: getStepTarget(step) });
  await phone.pressButton('I’m here');
  await phone.pressButton(step.choices[step.correctIndex]!);
  await phone.page.getByText(step.question).waitFor({ state: 'hidden' });
}

export async function solveHunt(phone: Phone, hunt: Hunt): Promise<void> {
  for (const step of hunt.steps) await solveHuntStep(phone, step);
  await phone.page.getByText('Treasure found!').waitFor();
}
