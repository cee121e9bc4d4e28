import type { Offer, Venue } from '../content';
import type { Coordinates } from '../geo';
import type { HuntInput, TrailInput } from './recordInput.schema';

export const MAX_PHOTO_MEGABYTES = 20;

/** A record as the back office reads it. The data of a draft may be incomplete. */
export interface EditableRecord<Data> {
  id: string;
  data: Data;
  revision: number;
  isDraft: boolean;
  isDeleted: boolean;
  updatedAt: string;
  updatedBy: string;
}

export interface EditableData {
  venues: Venue;
  offers: Offer;
  trails: TrailInput & { lengthMeters: number };
  hunts: HuntInput;
}

export interface VenuePage {
  records: EditableRecord<Venue>[];
  /** The number of venues that match the query, on all pages. */
  matchCount: number;
  totalCount: number;
  districts: string[];
}

export interface OfferListItem extends EditableRecord<Offer> {
  /** Absent if the venue is deleted. */
  venueName?: string;
}

export interface TrailListItem extends EditableRecord<EditableData['trails']> {
  missingVenueCount: number;
}

export interface WalkLeg {
  points: Coordinates[];
  distanceMeters: number;
  /** If false, the leg is the straight line between its ends. */
  isRouted: boolean;
}

export interface Walk {
  /** `legs[index]` leads from point `index` to point `index + 1`. */
  legs: WalkLeg[];
  lengthMeters: number;
  /** For each point, the distance to the nearest walkable way. */
  wayDistancesMeters: number[];
}
