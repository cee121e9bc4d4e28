import { venueSchema, type Venue } from '@rambla/core';
import type { OsmTags } from '../extract/osmFeature';
import { cleanText, getFirstValue } from './names';

const URL_SCHEME = /^[a-z][a-z\d+-]*:/i;

function parseWebsite(value: string | undefined): string | undefined {
  const link = cleanText(value?.split(';')[0]);
  if (!link) return undefined;
  // A host that is listed without a scheme may not serve HTTPS; those that do will redirect.
  const url = URL.parse(URL_SCHEME.test(link) ? link : `http://${link}`);
  if (!url?.hostname.includes('.') || url.username) return undefined;
  return venueSchema.shape.websiteUrl.safeParse(url.href).data;
}

/** Omits a value that is malformed, so that it does not invalidate its venue. */
export function readContactDetails(tags: OsmTags): Pick<Venue, 'phone' | 'websiteUrl'> {
  const phone = getFirstValue(tags.phone ?? tags['contact:phone']);
  return {
    phone: venueSchema.shape.phone.safeParse(phone).data,
    websiteUrl: parseWebsite(tags.website ?? tags['contact:website']),
  };
}
