import type { ContentKind, HistoryAction } from '@rambla/core';
import type { StatusChipProps } from '../../components/StatusChip';

export const ACTION_CHIPS: Record<HistoryAction, StatusChipProps> = {
  added: { label: 'Added', tone: 'success' },
  changed: { label: 'Changed', tone: 'primary' },
  published: { label: 'Published', tone: 'success' },
  unpublished: { label: 'Unpublished', tone: 'warning' },
  deleted: { label: 'Deleted', tone: 'error' },
  restored: { label: 'Restored', tone: 'success' },
};

export const KIND_LABELS: Record<ContentKind, { singular: string; plural: string }> = {
  venues: { singular: 'Venue', plural: 'Venues' },
  offers: { singular: 'Offer', plural: 'Offers' },
  trails: { singular: 'Trail', plural: 'Trails' },
  hunts: { singular: 'Hunt', plural: 'Hunts' },
};
