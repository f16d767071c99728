import type { TextStyle } from 'react-native';
import type { SportColor } from '@/domain/model';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH_SIZE = 44;

/** Forms and lists stop widening here on a tablet. */
export const CONTENT_WIDTH = 680;

export const typography = {
  display: { fontSize: 40, lineHeight: 44, fontWeight: '700', letterSpacing: -1 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.3 },
  figure: { fontSize: 19, lineHeight: 24, fontWeight: '600', fontVariant: ['tabular-nums'] },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export interface Colors {
  background: string;
  surface: string;
  /** Fields and quiet buttons. */
  fill: string;
  /** The chosen segment, on `fill`. */
  raised: string;
  line: string;
  outline: string;
  text: string;
  muted: string;
  /** Text on `text`, and on a sport's solid colour. */
  inverse: string;
  success: string;
  successSoft: string;
  warning: string;
  warningSoft: string;
  danger: string;
  dangerSoft: string;
  scrim: string;
}

/** `solid` is readable on `soft` and on any surface, and `inverse` is readable on `solid`. */
export interface SportColors {
  solid: string;
  soft: string;
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  sports: Record<SportColor, SportColors>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F6F6F4',
    surface: '#FFFFFF',
    fill: '#ECECE9',
    raised: '#FFFFFF',
    line: '#E5E5E2',
    outline: '#85888F',
    text: '#16181D',
    muted: '#5F636C',
    inverse: '#FFFFFF',
    success: '#14743A',
    successSoft: '#DDF3E4',
    warning: '#8A5300',
    warningSoft: '#FCF0D6',
    danger: '#B91C1C',
    dangerSoft: '#FCE8E6',
    scrim: 'rgba(10, 11, 14, 0.5)',
  },
  sports: {
    violet: { solid: '#5A45D6', soft: '#EBE8FB' },
    orange: { solid: '#B93C09', soft: '#F9E9E1' },
    teal: { solid: '#0E726A', soft: '#E0EFED' },
    blue: { solid: '#0369A1', soft: '#E0EDF5' },
    pink: { solid: '#BE185D', soft: '#F9E4EC' },
    green: { solid: '#3F6F12', soft: '#E7F0DC' },
    amber: { solid: '#8A5A00', soft: '#F7EDD6' },
    red: { solid: '#B42323', soft: '#F9E4E3' },
    purple: { solid: '#8E2FB0', soft: '#F3E5F8' },
    slate: { solid: '#475569', soft: '#E5E9EE' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0E1013',
    surface: '#1A1D22',
    fill: '#282C33',
    raised: '#434954',
    line: '#2B2F36',
    outline: '#737A86',
    text: '#F3F4F6',
    muted: '#9FA5B0',
    inverse: '#0E1013',
    success: '#4ADE80',
    successSoft: '#1F3D2C',
    warning: '#FBBF24',
    warningSoft: '#38300F',
    danger: '#FB8A85',
    dangerSoft: '#42201F',
    scrim: 'rgba(0, 0, 0, 0.62)',
  },
  sports: {
    violet: { solid: '#A99CFA', soft: '#2A2649' },
    orange: { solid: '#FB9460', soft: '#3E271B' },
    teal: { solid: '#4CCFBF', soft: '#163533' },
    blue: { solid: '#5DBBF2', soft: '#162F41' },
    pink: { solid: '#F785B5', soft: '#401F2F' },
    green: { solid: '#9BD066', soft: '#253419' },
    amber: { solid: '#EFBB50', soft: '#392E14' },
    red: { solid: '#F98B86', soft: '#412020' },
    purple: { solid: '#D898F0', soft: '#37213F' },
    slate: { solid: '#A9B7CA', soft: '#272E39' },
  },
};
