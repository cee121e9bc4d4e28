/** The response body of `GET /admin/api/overview`. */
export interface Overview {
  venues: { total: number; missing: Record<'hours' | 'photo' | 'threeWordAddress', number> };
  offers: { live: number; endingSoon: number };
  trails: { published: number; drafts: number; stopsWithMissingVenue: number };
  hunts: { published: number; drafts: number };
}
