export const CONTENT_KINDS = ['venues', 'offers', 'trails', 'hunts'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];
