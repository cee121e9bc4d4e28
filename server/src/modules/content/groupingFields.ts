/** The app groups venues by these, so a second spelling would split a street or a district. */
export const GROUPING_FIELDS = ['street', 'district'] as const;

export type GroupingField = (typeof GROUPING_FIELDS)[number];
