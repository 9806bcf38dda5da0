/** The side of the Mercator square, in the units that all map geometry uses. */
export const WORLD = 512;
/** The inhabited part of it, from northern Greenland to Cape Horn. */
export const LAND = { top: 28, bottom: 364 };
export const MAX_ZOOM = 32;

const EDGE = 28;
const FITTED_ZOOM = 4;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A point of the world is drawn at `point * zoom + camera`. */
export interface Camera extends Point {
  zoom: number;
}

function offsetWithin(offset: number, start: number, end: number, room: number): number {
  'worklet';
  const [least, most] = [room - end - EDGE, EDGE - start];
  return least > most ? (least + most) / 2 : Math.min(most, Math.max(least, offset));
}

function zoomWithin(zoom: number, view: Size): number {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max((view.width - EDGE) / WORLD, zoom));
}

/** The nearest camera that keeps the world in view. */
export function confined({ x, y, zoom }: Camera, view: Size): Camera {
  'worklet';
  return {
    zoom,
    x: offsetWithin(x, 0, WORLD * zoom, view.width),
    y: offsetWithin(y, LAND.top * zoom, LAND.bottom * zoom, view.height),
  };
}

/** Zooms so that what is under `focus`, a point of the view, stays there. */
export function zoomedAt(camera: Camera, factor: number, focus: Point, view: Size): Camera {
  'worklet';
  const zoom = zoomWithin(camera.zoom * factor, view);
  const change = zoom / camera.zoom;
  const x = focus.x - (focus.x - camera.x) * change;
  const y = focus.y - (focus.y - camera.y) * change;
  return confined({ x, y, zoom }, view);
}

function centredOn(point: Point, wantedZoom: number, view: Size): Camera {
  const zoom = zoomWithin(wantedZoom, view);
  return confined(
    { zoom, x: view.width / 2 - point.x * zoom, y: view.height / 2 - point.y * zoom },
    view,
  );
}

/** Shows all the points, or the whole world when there are none. */
export function fittedTo(points: readonly Point[], view: Size, closest = FITTED_ZOOM): Camera {
  if (points.length === 0) return centredOn({ x: WORLD / 2, y: LAND.bottom * 0.6 }, 0, view);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const zoom = Math.min(
    closest,
    Math.max(1, view.width - 2 * EDGE) / (right - left),
    Math.max(1, view.height - 2 * EDGE) / (bottom - top),
  );
  return centredOn({ x: (left + right) / 2, y: (top + bottom) / 2 }, zoom, view);
}

export function worldPointAt(point: Point, { x, y, zoom }: Camera): Point {
  'worklet';
  return { x: (point.x - x) / zoom, y: (point.y - y) / zoom };
}

/** Whether a point of the world is in the view, or within `margin` of it. */
export function isInView(point: Point, camera: Camera, view: Size, margin = 0): boolean {
  const [x, y] = [point.x * camera.zoom + camera.x, point.y * camera.zoom + camera.y];
  return x > -margin && x < view.width + margin && y > -margin && y < view.height + margin;
}

export function isSameCamera(a: Camera, b: Camera): boolean {
  return a.x === b.x && a.y === b.y && a.zoom === b.zoom;
}
