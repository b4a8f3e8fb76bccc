import {type EventDetails, MINUTE_MS} from '@foyer/contract';
import type {Position} from '../context/deviceTypes';

const ZONE_RADIUS_METRES = 200;
const MAX_ACCURACY_METRES = 150;
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
const METRES_PER_DEGREE = 111_195;

/** Ignores a vague or stale position, which could place someone at the venue who is not. */
export function isInArrivalZone(
  position: Position,
  venue: EventDetails['venue'],
  deviceTime: number,
): boolean {
  if (
    position.accuracyMetres > MAX_ACCURACY_METRES ||
    deviceTime - position.timestamp > MAX_POSITION_AGE_MS
  ) {
    return false;
  }
  // Over a few hundred metres the Earth's curvature is negligible.
  const northDegrees = position.latitude - venue.latitude;
  const eastDegrees =
    (position.longitude - venue.longitude) *
    Math.cos((venue.latitude * Math.PI) / 180);
  return (
    Math.hypot(northDegrees, eastDegrees) * METRES_PER_DEGREE <=
    ZONE_RADIUS_METRES
  );
}
