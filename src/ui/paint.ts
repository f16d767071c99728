import { StyleSheet, type TextStyle } from 'react-native';

type Painted = 'color' | 'backgroundColor' | 'borderColor';

const paints = new Map<string, Pick<TextStyle, Painted>>();

/** One of the theme's colours as a style that is built once. An inline one is worked out again at every draw. */
export function paint<Property extends Painted>(property: Property, color: string): Pick<TextStyle, Property> {
  const key = property + color;
  const style = paints.get(key) ?? StyleSheet.create({ style: { [property]: color } }).style;
  paints.set(key, style);
  return style;
}
