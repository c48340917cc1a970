/** Design tokens. This module imports nothing, so the server and the pack builder share it. */
export const colors = {
  background: '#09090b',
  panel: '#0c0c0e',
  card: '#1a1a1f',
  control: '#222228',
  outline: '#2c2c34',
  track: '#3f3f46',
  scrim: '#09090bd1',
  backdrop: '#09090b99',
  shadow: '#00000059',
  transparent: 'transparent',
  textPrimary: '#f4f4f5',
  textSecondary: '#a1a1aa',
  accent: '#f4c10c',
  accentContainer: '#2a2410',
  onAccent: '#18181b',
  success: '#34d399',
  successContainer: '#0f2a22',
  caution: '#fb923c',
  cautionContainer: '#33200f',
  danger: '#f87171',
  dangerContainer: '#3a1616',
  info: '#7dd3fc',
  infoContainer: '#142c3d',
  routeOnDark: '#f06be0',
  terrainProfileTop: '#7a6d55',
  terrainProfileBottom: '#24211b',
  fuel: '#38bdf8',
} as const;

/** Status colours. `neutral` also means "no data". */
export const tones = {
  neutral: { foreground: colors.textSecondary, container: colors.outline, border: colors.outline },
  success: { foreground: colors.success, container: colors.successContainer, border: '#166534' },
  caution: { foreground: colors.caution, container: colors.cautionContainer, border: '#7c3f12' },
  danger: { foreground: colors.danger, container: colors.dangerContainer, border: '#7f1d1d' },
  info: { foreground: colors.info, container: colors.infoContainer, border: '#1e4a66' },
} as const;

export type Tone = keyof typeof tones;

/** Overlays that the app draws on the chart. */
export const mapColors = {
  /** Shows where no pack has tiles, so it resembles neither land nor water. */
  background: '#dcdfe3',
  casing: '#ffffff',
  route: '#d119b8',
  inactiveLeg: '#7c5aa6',
  ownship: '#0369a1',
  trace: '#0e7490',
  marker: '#18181b',
  site: '#1e4ca1',
  navaid: '#27477e',
  airway: '#5b7fb5',
  controlledAirspace: '#2b62c6',
  restrictedAirspace: '#c0392b',
  obstacle: '#7c2d12',
  userPoint: '#0f766e',
  townLabel: '#45454d',
  nightLabel: '#d4d4d8',
  nightSymbol: '#8fb4ff',
  nightHalo: '#101216',
  wind: '#0e7490',
  sigmet: '#dc2626',
  terrainCaution: '#f59e0b',
  terrainWarning: '#e5383b',
  nightBackground: '#14171a',
  nightAirway: '#6f8fc2',
  nightRestricted: '#f08a80',
  nightObstacle: '#f0b08a',
  markerPill: '#18181bf0',
  graticule: '#8a94a3',
  graticuleBackground: '#e8ecef',
} as const;

/** Base chart that the pack builder renders into tiles. */
export const chartColors = {
  elevationTints: [
    { elevationM: 0, color: '#e2ead6' },
    { elevationM: 1500, color: '#e8ecd6' },
    { elevationM: 2300, color: '#ece5cd' },
    { elevationM: 3600, color: '#cebfae' },
    { elevationM: 4400, color: '#f8f7f5' },
  ],
  hillshadeShadow: '#4a4238',
  hillshadeHighlight: '#ffffff',
  water: '#9cc7e6',
  builtUpArea: '#8d8778',
  highway: '#ffffff',
  roadCasing: '#9a958a',
  road: '#b0aa9b',
  runway: '#55555e',
  border: '#8b8194',
} as const;

export const flightCategoryColors = { vfr: '#34d399', mvfr: '#60a5fa', ifr: '#f87171', lifr: '#f06be0' } as const;

/** Printed documents. */
export const printColors = {
  ink: '#000000',
  secondaryInk: '#444444',
  rule: '#999999',
  fill: '#eeeeee',
  paper: '#ffffff',
} as const;

export const radii = { control: 12, card: 14, panel: 22, rail: 28, pill: 999 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const sizes = {
  panelInset: 12,
  railWidth: 76,
  workPanelWidth: 408,
  workPanelMaxWidthFraction: 0.39,
  wideLayoutMinWidth: 900,
  minSheetWidth: 360,
  tabBarHeight: 58,
  touchTarget: 44,
  flightTouchTarget: 56,
} as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  value: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  instrument: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
} as const;

export const motion = {
  pressedScale: 0.96,
  pressedRowScale: 0.985,
  spring: { damping: 30, stiffness: 320, mass: 0.7, overshootClamping: true },
} as const;

export const MAX_FONT_SCALE = 1.3;
