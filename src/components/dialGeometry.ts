import type { DayRange } from '@domain/zone';

/** Angles are in degrees, clockwise from the top. */
interface Arc {
  startAngle: number;
  endAngle: number;
}

export interface Ring {
  size: number;
  strokeWidth: number;
  cycleLength: number;
}

/** The visible gap between two arcs, as a fraction of the stroke width. */
const GAP_RATIO = 0.35;

function getRadius({ size, strokeWidth }: Ring): number {
  // The margin of one stroke width leaves room for the marker.
  return size / 2 - strokeWidth;
}

/** Returns the arc of `range`, shortened at both ends for its round caps and the gap. */
export function getArc(ring: Ring, { firstDay, lastDay }: DayRange): Arc {
  const startAngle = ((firstDay - 1) / ring.cycleLength) * 360;
  const endAngle = (lastDay / ring.cycleLength) * 360;
  const insetLength = (ring.strokeWidth * (1 + GAP_RATIO)) / 2;
  const insetAngle = Math.min(
    (insetLength / getRadius(ring)) * (180 / Math.PI),
    // A zone that is shorter than its caps becomes a dot. SVG omits an arc of zero length.
    (endAngle - startAngle) / 2 - 0.1,
  );
  return { startAngle: startAngle + insetAngle, endAngle: endAngle - insetAngle };
}

/** Returns the angle of the middle of `cycleDay`, limited to `arc`. */
export function getMarkerAngle(ring: Ring, arc: Arc, cycleDay: number): number {
  const angle = ((cycleDay - 0.5) / ring.cycleLength) * 360;
  return Math.min(Math.max(angle, arc.startAngle), arc.endAngle);
}

export function getArcPath(ring: Ring, { startAngle, endAngle }: Arc): string {
  const radius = getRadius(ring);
  const formatPoint = (angle: number): string => {
    const radians = (angle * Math.PI) / 180;
    const center = ring.size / 2;
    return `${center + radius * Math.sin(radians)} ${center - radius * Math.cos(radians)}`;
  };
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
  return `M ${formatPoint(startAngle)} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(endAngle)}`;
}
