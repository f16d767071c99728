import { StyleSheet } from 'react-native';

type Property = 'color' | 'backgroundColor' | 'borderColor';
type Paint = Partial<Record<Property, string>>;

const paints = new Map<string, Paint>();

/** One of the theme's colours as a style that is built once. An inline one is worked out again at every draw. */
export function paint(property: Property, color: string): Paint {
  const key = property + color;
  const style = paints.get(key) ?? StyleSheet.create({ style: { [property]: color } }).style;
  paints.set(key, style);
  return style;
}
