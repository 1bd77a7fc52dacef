import type { MapCircle } from '@/adapters/map';
import { mapColors } from '@/constants/map-colors';

import {
  getPointsPerKm,
  getZoom,
  projectPosition,
  projectWorldPoint,
  type Camera,
  type Point,
} from './camera';

/** Rough courses of the Rhône, Saône, Seine and Loire, as "lat,lng" pairs. */
const RIVERS = [
  '46.2,6.15 45.95,5.83 45.62,5.62 45.87,5.33 45.8,5.1 45.8,4.93 45.79,4.87 45.778,4.843 45.765,4.84 45.752,4.836 45.738,4.823 45.725,4.819 45.7,4.838 45.66,4.84 45.52,4.86 44.93,4.88 43.95,4.8 43.35,4.83',
  '47.4,5.6 46.78,4.86 46.3,4.83 45.88,4.83 45.8,4.835 45.78,4.807 45.767,4.815 45.768,4.831 45.756,4.826 45.745,4.812 45.733,4.813 45.725,4.819',
  '48.3,4.08 48.39,2.95 48.6,2.48 48.815,2.41 48.846,2.365 48.862,2.33 48.863,2.295 48.825,2.23 48.87,2.225 48.95,2.32 48.99,1.72 49.44,1.08 49.44,0.2',
  '45.05,3.9 46.48,3.98 47,3.1 47.9,1.9 47.39,0.69 47.4,-0.6 47.2,-1.55 47.28,-2.15',
];
const COASTLINE =
  '53,5 51.4,3.4 50.95,1.8 50.1,1.5 49.7,0.2 49.3,-0.1 49.4,-1.1 49.7,-1.9 48.65,-1.5 48.85,-3.1 48.5,-4.8 47.8,-4.3 47.25,-2.3 46.2,-1.1 44.6,-1.25 43.4,-1.7 43.6,-8 38,-9 38,-0.6 40.6,0.6 41.9,3.2 43.1,3.1 43.55,4 43.05,6.1 43.7,7.3 44.4,8.8 43.9,10.2 41.5,12.5 41.5,30 53,30';
const MIN_STREET_ZOOM = 9;
const RIVER_WIDTH_KM = 0.26;

function projectCourse(camera: Camera, course: string): Point[] {
  return course.split(' ').map((pair) => {
    const [lat = 0, lng = 0] = pair.split(',').map(Number);
    return projectPosition(camera, { lat, lng });
  });
}

function buildSmoothPath(points: Point[]): string {
  const segments = points.map(({ x, y }, index) => {
    const next = points[index + 1] ?? { x, y };
    return index === 0 ? `M${x},${y}` : `Q${x},${y} ${(x + next.x) / 2},${(y + next.y) / 2}`;
  });
  return segments.join('');
}

/** Deterministic, between 0 and 1. */
function hashIndex(index: number): number {
  return Math.abs(Math.sin(index * 12.9898) * 43758.5453) % 1;
}

/** Irregular parallel streets that are fixed to the world and about `spacing` points apart. */
function buildStreetPath(camera: Camera, angle: number, spacing: number): string {
  const step = 2 ** Math.round(Math.log2(spacing / camera.scale));
  const normal = { x: Math.cos(angle), y: Math.sin(angle) };
  const reach = Math.hypot(camera.width, camera.height) / camera.scale / 2;
  const centerOffset = camera.x * normal.x + camera.y * normal.y;

  let path = '';
  const firstIndex = Math.floor((centerOffset - reach) / step);
  for (let index = firstIndex; index * step < centerOffset + reach; index++) {
    const offset = (index + hashIndex(index + angle) * 0.8) * step - centerOffset;
    const [start, end] = [-reach, reach].map((length) =>
      projectWorldPoint(camera, {
        x: camera.x + normal.x * offset - normal.y * length,
        y: camera.y + normal.y * offset + normal.x * length,
      }),
    );
    path += `M${start?.x},${start?.y}L${end?.x},${end?.y}`;
  }
  return path;
}

/** Stands in for map tiles with a drawn coast, rivers and an invented street grid. */
export function Backdrop({ camera, circles }: { camera: Camera; circles: readonly MapCircle[] }) {
  const riverWidth = RIVER_WIDTH_KM * getPointsPerKm(camera, { lat: 46, lng: 0 });
  return (
    <svg aria-hidden width={camera.width} height={camera.height} fill="none" strokeLinecap="round">
      <rect width="100%" height="100%" fill={mapColors.water} />
      <path d={buildSmoothPath(projectCourse(camera, COASTLINE))} fill={mapColors.land} />
      {getZoom(camera) >= MIN_STREET_ZOOM &&
        [-0.22, 1.38].map((angle) => (
          <g key={angle}>
            <path d={buildStreetPath(camera, angle, 24)} stroke={mapColors.street} />
            <path
              d={buildStreetPath(camera, angle + 0.09, 130)}
              stroke={mapColors.mainRoad}
              strokeWidth={2.5}
            />
          </g>
        ))}
      {RIVERS.map((course) => (
        <path
          key={course}
          d={buildSmoothPath(projectCourse(camera, course))}
          stroke={mapColors.water}
          strokeWidth={Math.max(2, riverWidth)}
        />
      ))}
      {circles.map((circle) => {
        const { x, y } = projectPosition(camera, circle.center);
        return (
          <circle
            key={circle.id}
            cx={x}
            cy={y}
            r={circle.radiusKm * getPointsPerKm(camera, circle.center)}
            fill={circle.fillColor}
            stroke={circle.strokeColor}
            strokeDasharray={circle.isDashed ? '4 6' : undefined}
          />
        );
      })}
    </svg>
  );
}
