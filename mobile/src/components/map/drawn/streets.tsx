import { Platform } from 'react-native';
import { G, Path, Text } from 'react-native-svg';
import { clamp, type WorldCamera } from '../shared/camera';
import { useMapColors } from '../shared/map-colors';
import type { Size } from '../shared/types';
import { type Label, LABEL_SIZE, placeLabels, placeNumbers } from './labels';
import { houseNumbersIn, pathsByKind, shapesIn } from './shapes';
import type { Tile } from './tiles';

/** A browser would set SVG text in a serif. */
const FONT = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif',
});

const NUMBER_SIZE = 10;

/** Streets widen more slowly than the map grows, so they stay visible from far away. */
const streetWidth = (zoom: number) => clamp(4.5 * 2 ** ((zoom - 14) * 0.72), 0.8, 46);

function Name({ kind, text, x, y, angle }: Label) {
  const colors = useMapColors();
  const [ink, halo] =
    kind === 'park'
      ? [colors.parkName, colors.park]
      : kind === 'water' || kind === 'river'
        ? [colors.waterName, colors.water]
        : [colors.streetName, kind === 'major' ? colors.major : colors.street];
  const setting = {
    y: LABEL_SIZE * 0.35,
    fontFamily: FONT,
    fontSize: LABEL_SIZE,
    fontWeight: '500',
    textAnchor: 'middle',
  } as const;
  return (
    <G transform={`translate(${x} ${y}) rotate(${(angle * 180) / Math.PI})`}>
      <Text {...setting} fill="none" stroke={halo} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...setting} fill={ink}>
        {text}
      </Text>
    </G>
  );
}

/** The base map: areas, then lines from narrow to wide, then names and house numbers. */
export function Streets({ tiles, view, size }: { tiles: Tile[]; view: WorldCamera; size: Size }) {
  const colors = useMapColors();
  const shapes = shapesIn(tiles, view, size);
  const paths = pathsByKind(shapes);
  const names = placeLabels(shapes, view.zoom, size);
  const numbers = placeNumbers(houseNumbersIn(tiles, view), names, view.zoom, size);
  const width = streetWidth(view.zoom);
  const line = (d: string | undefined, stroke: string, strokeWidth: number) =>
    d ? <Path {...{ d, stroke, strokeWidth }} fill="none" /> : null;
  const area = (d: string | undefined, fill: string) => (d ? <Path {...{ d, fill }} /> : null);

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {area(paths.park, colors.park)}
      {area(paths.water, colors.water)}
      {line(paths.coast, colors.water, width)}
      {line(paths.river, colors.water, width * 2.5)}
      {area(paths.building, colors.building)}
      {line(paths.path, colors.path, width * 0.35)}
      {line(paths.major, colors.casing, width * 1.7 + 2)}
      {line(paths.street, colors.street, width)}
      {line(paths.major, colors.major, width * 1.7)}
      {names.map((label) => (
        <Name key={`${label.text} ${label.x} ${label.y}`} {...label} />
      ))}
      {numbers.map(({ text, x, y }) => (
        <Text
          key={`${x} ${y}`}
          transform={`translate(${x} ${y + NUMBER_SIZE * 0.35})`}
          fontFamily={FONT}
          fontSize={NUMBER_SIZE}
          textAnchor="middle"
          fill={colors.streetName}
        >
          {text}
        </Text>
      ))}
    </G>
  );
}
