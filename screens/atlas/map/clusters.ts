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
/** Levels count doublings from a world half as wide as WORLD, which fits the narrowest phone. */
const levelOf = (zoom: number): number => Math.max(0, Math.floor(Math.log2(zoom) + 1.15));

/** Gives the clusters at any zoom, and the same objects for zooms of one level. */
export function clustererFor(pins: readonly PinnedStory[]): (zoom: number) => Cluster[] {
  const index = new Supercluster<PinnedStory>({
    radius: APART,
    extent: WORLD / 2,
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
