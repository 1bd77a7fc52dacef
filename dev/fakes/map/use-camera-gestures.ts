import {
  useRef,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type WheelEvent,
} from 'react';

import { panCamera, zoomCamera, type Camera, type Point } from './camera';

const TAP_TOLERANCE = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;
const KEY_PAN_DISTANCE = 80;
const KEY_ZOOM_FACTORS: Record<string, number> = { '+': 2, '=': 2, '-': 0.5 };
const KEY_DIRECTIONS: Record<string, Point> = {
  ArrowLeft: { x: 1, y: 0 },
  ArrowRight: { x: -1, y: 0 },
  ArrowUp: { x: 0, y: 1 },
  ArrowDown: { x: 0, y: -1 },
};

function getLocalPoint({ clientX, clientY, currentTarget }: MouseEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Drag and arrow keys pan; pinch, wheel, double click, + and - zoom. */
export function useCameraGestures(moveCamera: (move: (camera: Camera) => Camera) => void) {
  const pointers = useRef(new Map<number, Point>());
  const dragDistance = useRef(0);
  const releasePointer = (event: PointerEvent) => void pointers.current.delete(event.pointerId);

  function zoomAt(factor: number, focus: Point) {
    moveCamera((camera) => zoomCamera(camera, factor, focus));
  }

  return {
    onPointerDown(event: PointerEvent) {
      pointers.current.set(event.pointerId, getLocalPoint(event));
      dragDistance.current = 0;
    },
    onPointerMove(event: PointerEvent) {
      const previous = pointers.current.get(event.pointerId);
      if (!previous) return;
      const point = getLocalPoint(event);
      const other = [...pointers.current.values()].find((candidate) => candidate !== previous);
      const offset = { x: point.x - previous.x, y: point.y - previous.y };
      pointers.current.set(event.pointerId, point);
      dragDistance.current += Math.hypot(offset.x, offset.y);

      if (!other) return moveCamera((camera) => panCamera(camera, offset));
      const getSpread = ({ x, y }: Point) => Math.max(1, Math.hypot(x - other.x, y - other.y));
      zoomAt(getSpread(point) / getSpread(previous), other);
    },
    onPointerUp: releasePointer,
    onPointerLeave: releasePointer,
    onClickCapture(event: MouseEvent) {
      if (dragDistance.current > TAP_TOLERANCE) event.stopPropagation();
      dragDistance.current = 0;
    },
    onDoubleClick: (event: MouseEvent) => zoomAt(2, getLocalPoint(event)),
    onWheel: (event: WheelEvent) =>
      zoomAt(2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL), getLocalPoint(event)),
    onKeyDown({ key, currentTarget }: KeyboardEvent) {
      const factor = KEY_ZOOM_FACTORS[key];
      const direction = KEY_DIRECTIONS[key];
      const center = { x: currentTarget.clientWidth / 2, y: currentTarget.clientHeight / 2 };
      if (factor) zoomAt(factor, center);
      if (!direction) return;
      const offset = { x: direction.x * KEY_PAN_DISTANCE, y: direction.y * KEY_PAN_DISTANCE };
      moveCamera((camera) => panCamera(camera, offset));
    },
  };
}
