import { memo, type ComponentType } from 'react';
import { useTheme } from './theme';
import type { Colors } from './tokens';

/** An icon as `lucide-react-native/icons/…` exports it. */
export type Glyph = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
  style?: { flexShrink: number };
  'aria-hidden'?: boolean;
}>;

/** A browser would let long text beside an icon squeeze it. */
const RIGID = { flexShrink: 0 };

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: keyof Colors;
  color?: string;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  tone = 'text',
  color,
  strokeWidth,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Drawing aria-hidden style={RIGID} size={size} color={color ?? colors[tone]} strokeWidth={strokeWidth} />
  );
});
