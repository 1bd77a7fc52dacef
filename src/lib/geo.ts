export interface Position {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A cell is at least 500 m on each side from 41.3° N to 51.6° N. The server uses the same grid. */
export const CELL_LATITUDE_DEGREES = 0.0046;
export const CELL_LONGITUDE_DEGREES = 0.0073;

/** Encloses France, Belgium, Switzerland and Luxembourg. The server checks the country itself. */
export const COVERAGE_BOUNDS: Bounds = { south: 41.3, west: -5.2, north: 51.6, east: 10.5 };

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

function snapCoordinate(degrees: number, cellDegrees: number): number {
  return roundCoordinate((Math.floor(degrees / cellDegrees) + 0.5) * cellDegrees);
}

/** Returns the centre of the grid cell that contains `position`. */
export function snapToGrid(position: Position): Position {
  return {
    lat: snapCoordinate(position.lat, CELL_LATITUDE_DEGREES),
    lng: snapCoordinate(position.lng, CELL_LONGITUDE_DEGREES),
  };
}

/** Rounds `bounds` outward to the grid, so that a viewport does not reveal an exact position. */
export function expandBoundsToGrid({ south, west, north, east }: Bounds): Bounds {
  return {
    south: roundCoordinate(Math.floor(south / CELL_LATITUDE_DEGREES) * CELL_LATITUDE_DEGREES),
    west: roundCoordinate(Math.floor(west / CELL_LONGITUDE_DEGREES) * CELL_LONGITUDE_DEGREES),
    north: roundCoordinate(Math.ceil(north / CELL_LATITUDE_DEGREES) * CELL_LATITUDE_DEGREES),
    east: roundCoordinate(Math.ceil(east / CELL_LONGITUDE_DEGREES) * CELL_LONGITUDE_DEGREES),
  };
}

export function isWithinBounds({ lat, lng }: Position, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}
