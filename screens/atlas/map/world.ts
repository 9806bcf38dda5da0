import codeMappings from 'cldr-core/supplemental/codeMappings.json';
import { geoContains, geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-110m.json';

import { isCurrentCountry } from '../country-names';
import { LAND, WORLD, type Point } from './camera';

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

/** Natural Earth gives these no ISO number. */
const UNNUMBERED: Record<string, string> = { Kosovo: 'XK', Somaliland: 'SO', 'N. Cyprus': 'CY' };

const projection = geoMercator()
  .scale(WORLD / (2 * Math.PI))
  .translate([WORLD / 2, WORLD / 2])
  .precision(0);
const path = geoPath(projection).digits(2);

const codesByNumber = new Map(
  Object.entries(codeMappings.supplemental.codeMappings).flatMap(([code, mapping]) =>
    '_numeric' in mapping && isCurrentCountry(code) ? [[mapping._numeric, code]] : [],
  ),
);

const topology = atlas as unknown as Atlas;
const countries = feature(topology, topology.objects.countries)
  .features.map((shape) => ({
    shape,
    code: codesByNumber.get(String(shape.id)) ?? UNNUMBERED[shape.properties.name] ?? '',
  }))
  .filter(({ code }) => code !== 'AQ')
  .map((country) => ({ ...country, outline: path(country.shape) ?? '' }));

/** One SVG path of the countries that pass a test. */
export function outlineOf(includes: (code: string) => boolean): string {
  return countries.map(({ code, outline }) => (includes(code) ? outline : '')).join('');
}

/** Places nearer the poles than the map reaches are put at its edge. */
export function project(lng: number, lat: number): Point {
  const [x, y] = projection([lng, lat]) ?? [0, 0];
  return { x, y: Math.min(LAND.bottom, Math.max(LAND.top, y)) };
}

const centres = new Map<string, Point[]>();

/** Empty for a country too small to be drawn. */
export function centreOf(code: string): Point[] {
  const centre =
    centres.get(code) ??
    countries
      .filter((country) => country.code === code)
      .map(({ shape }) => path.centroid(shape))
      .map(([x, y]) => ({ x, y }));
  centres.set(code, centre);
  return centre;
}

/** Which of some countries is at a point, or else has its centre within reach of it. */
export function countryAt(point: Point, among: string[], reach: number): string | undefined {
  const place = projection.invert?.([point.x, point.y]) ?? [0, 0];
  return (
    countries.find(({ code, shape }) => among.includes(code) && geoContains(shape, place))?.code ??
    among.find((code) =>
      centreOf(code).some(({ x, y }) => Math.hypot(x - point.x, y - point.y) < reach),
    )
  );
}
