import { linkSchemeSchema } from '@rambla/core';

/** An empty `text` means unset, as it does on the server. */
export function parseLinkScheme(text: string | undefined): string {
  const { data, error } = linkSchemeSchema.safeParse(text || undefined);
  if (error) throw new Error(`LINK_SCHEME ${error.issues[0]?.message}, received "${text}"`);
  return data;
}
