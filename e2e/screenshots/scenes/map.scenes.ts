import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'map', prepare: ({ phone }) => phone.launch({ path: 'map' }) },
];
