import { isWithinBounds, type City, type Coordinates } from '@rambla/core';

/** Returns why `position` is refused, or nothing if it is in the city. */
export function checkPosition(
  { lat, lng }: Coordinates,
  { name, bounds }: City,
): string | undefined {
  if (isWithinBounds({ lat, lng }, bounds)) return undefined;

  const problem = `${lat}, ${lng} is outside ${name}`;
  if (isWithinBounds({ lat: lng, lng: lat }, bounds)) {
    return `${problem}: latitude and longitude are swapped.`;
  }
  const mirroredPositions = [
    { lat: -lat, lng },
    { lat, lng: -lng },
    { lat: -lat, lng: -lng },
  ];
  if (mirroredPositions.some((position) => isWithinBounds(position, bounds))) {
    return `${problem}: a minus sign is missing or extra.`;
  }
  const { south, north, west, east } = bounds;
  return `${problem}: the guide covers latitudes ${south} to ${north} and longitudes ${west} to ${east}.`;
}
