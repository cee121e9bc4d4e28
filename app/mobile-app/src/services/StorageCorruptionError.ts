/** The database file is damaged, so a retry cannot succeed until it is deleted. */
export class StorageCorruptionError extends Error {}
