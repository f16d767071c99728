// Many marks of one colour are drawn as one path, since each SVG element is a view of its own on a phone.

const tenths = (value: number): number => Math.round(value * 10) / 10;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function roundedBox({ x, y, width, height }: Box, radius: number): string {
  const r = tenths(Math.min(radius, width / 2, height / 2));
  const [across, down] = [tenths(width - 2 * r), tenths(height - 2 * r)];
  const corner = (dx: number, dy: number): string => `a${r},${r} 0 0 1 ${dx * r},${dy * r}`;
  const outline = [
    `h${across}${corner(1, 1)}`,
    `v${down}${corner(-1, 1)}`,
    `h${-across}${corner(-1, -1)}`,
    `v${-down}${corner(1, -1)}`,
  ];
  return `M${tenths(x + r)},${tenths(y)}${outline.join('')}z`;
}

export function dot(x: number, y: number, radius: number): string {
  return roundedBox({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }, radius);
}

export function rule(left: number, right: number, y: number): string {
  return `M${tenths(left)},${tenths(y)}H${tenths(right)}`;
}
