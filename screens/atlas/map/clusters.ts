import Supercluster from 'supercluster';

import type { PinnedStory } from '@/domain/signals/atlas';

import { MAX_ZOOM, WORLD, type Point } from './camera';
import { project } from './world';

/** One story's pin, or several that would overlap. */
export interface Cluster extends Point {
  key: string;
  pins: PinnedStory[];
}

const APART = 46;
/** The world's width at the first level, which fits a phone. Each further level doubles it. */
const FIRST_WIDTH = 340;

function levelOf(zoom: number): number {
  return Math.max(0, Math.floor(Math.log2((zoom * WORLD) / FIRST_WIDTH)));
}

/** Gives the clusters at any zoom, and the same objects for zooms of one level. */
export function clustererFor(pins: readonly PinnedStory[]): (zoom: number) => Cluster[] {
  const index = new Supercluster<PinnedStory>({
    radius: APART,
    extent: FIRST_WIDTH,
    maxZoom: levelOf(MAX_ZOOM),
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
  const levels: Cluster[][] = [];
  return (zoom) =>
    (levels[levelOf(zoom)] ??= index
      .getClusters([-180, -90, 180, 90], levelOf(zoom))
      .map(({ properties, geometry: { coordinates } }) => {
        const members =
          'cluster_id' in properties
            ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
            : [properties];
        const [lng = 0, lat = 0] = coordinates;
        return { key: members[0]?.id ?? '', pins: members, ...project(lng, lat) };
      }));
}
