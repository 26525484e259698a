declare module 'lineclip' {
  type Position = [number, number];
  type Box = readonly [number, number, number, number];
  const lineclip: {
    polyline(line: Position[], box: Box): Position[][];
    polygon(ring: Position[], box: Box): Position[];
  };
  export default lineclip;
}
