export interface Coordinate {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_M = 6_371_000;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the great-circle distance. */
export function calculateDistanceM(start: Coordinate, end: Coordinate): number {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lon - start.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Returns the initial great-circle bearing, clockwise from north, in [0, 360). */
export function calculateBearingDeg(start: Coordinate, end: Coordinate): number {
  const startLat = toRadians(start.lat);
  const endLat = toRadians(end.lat);
  const lonDifference = toRadians(end.lon - start.lon);
  const eastward = Math.sin(lonDifference) * Math.cos(endLat);
  const northward =
    Math.cos(startLat) * Math.sin(endLat) -
    Math.sin(startLat) * Math.cos(endLat) * Math.cos(lonDifference);
  return (toDegrees(Math.atan2(eastward, northward)) + 360) % 360;
}

/** Returns the smallest bounds that contain `coordinates`, which must not be empty. */
export function getEnclosingBounds(coordinates: Coordinate[]): Bounds {
  const lats = coordinates.map(({ lat }) => lat);
  const lons = coordinates.map(({ lon }) => lon);
  return {
    south: Math.min(...lats),
    west: Math.min(...lons),
    north: Math.max(...lats),
    east: Math.max(...lons),
  };
}

/** Returns the bounds of the circle of `radiusM` around `center`. */
export function getCircleBounds(center: Coordinate, radiusM: number): Bounds {
  const latRadius = toDegrees(radiusM / EARTH_RADIUS_M);
  const lonRadius = latRadius / Math.cos(toRadians(center.lat));
  return {
    south: center.lat - latRadius,
    west: center.lon - lonRadius,
    north: center.lat + latRadius,
    east: center.lon + lonRadius,
  };
}
