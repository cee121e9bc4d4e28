/** Every layer of the compass is drawn in this box, with the pivot at the origin. */
export const DIAL_VIEW_BOX = '-150 -150 300 300';
export const RING_RADIUS = 142;
export const FACE_RADIUS = 128;

/** Returns the point at `radius` from the pivot, `degrees` clockwise from the top. */
function getDialPoint(degrees: number, radius: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns SVG path data for a tick mark every `intervalDegrees`. */
export function createTickPath(intervalDegrees: number, length: number): string {
  const outerRadius = FACE_RADIUS - 8;
  return Array.from({ length: 360 / intervalDegrees }, (_, index) => {
    const outer = getDialPoint(index * intervalDegrees, outerRadius);
    const inner = getDialPoint(index * intervalDegrees, outerRadius - length);
    return `M${outer.x.toFixed(1)} ${outer.y.toFixed(1)}L${inner.x.toFixed(1)} ${inner.y.toFixed(1)}`;
  }).join('');
}
