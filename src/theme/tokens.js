// Plain data with no imports, so that the website can share it. Sizes are density-independent pixels.

export const colors = {
  background: '#F6F3EE',
  surface: '#FFFDF9',
  surfaceMuted: '#EFE7DC',
  divider: '#E2D9CC',
  border: '#2B2B2B',
  borderMuted: '#8C847B',
  stage: '#1F1E1D',
  stageRaised: '#3B3936',
  scrim: 'rgba(31, 30, 29, 0.64)',
  scrimStrong: 'rgba(31, 30, 29, 0.8)',

  textPrimary: '#2B2B2B',
  textSecondary: '#5F5954',
  textOnStage: '#F6F3EE',
  textOnStageSecondary: '#C9C2B8',
  textSuccess: '#1D675C',
  textWarning: '#765410',
  textError: '#A93226',

  // Accents are fills. Text on an accent is always textPrimary.
  accentBrand: '#EDC55F',
  accentBrandTint: '#FBF0D0',
  accentStage: '#5CC0B2',
  accentStageTint: '#DAF0EB',
  accentQuiz: '#C3AEE4',
  accentQuizTint: '#EEE7F8',
  accentCheckIn: '#A5C7A1',
  accentCheckInTint: '#E4EFE0',
  accentCourseware: '#92C3E2',
  accentCoursewareTint: '#E0EEF7',
  accentInspection: '#F6B37F',
  accentInspectionTint: '#FDE9D6',
  accentBroadcast: '#F0876A',
  accentBroadcastTint: '#FCE3DB',

  penRed: '#D9482B',
  penBlue: '#3C8CC4',
  penGreen: '#2A9D8F',
};

export const typography = {
  numeral: { fontSize: 44, lineHeight: 48, fontWeight: 800, letterSpacing: -1.2 },
  display: { fontSize: 32, lineHeight: 36, fontWeight: 800, letterSpacing: -0.9 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: 800, letterSpacing: -0.5 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: 700, letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 20, fontWeight: 700 },
  buttonSmall: { fontSize: 15, lineHeight: 20, fontWeight: 700 },
  field: { fontSize: 16, lineHeight: 22, fontWeight: 500 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: 500 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: 700 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: 500 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: 700 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: 600 },
  labelStrong: { fontSize: 12, lineHeight: 16, fontWeight: 700 },
  labelSmall: { fontSize: 11, lineHeight: 16, fontWeight: 600 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: 700,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 40,
  screenInset: 20,
  classroomPhoneInset: 12,
};

export const radii = { small: 14, medium: 18, large: 24, pill: 999, video: 16, sheet: 28 };

export const borderWidths = { thick: 3, regular: 2, thin: 1 };

export const shadows = {
  card: '5px 5px 0 rgba(43, 43, 43, 0.18)',
  button: '3px 3px 0 #2B2B2B',
  buttonSmall: '2px 2px 0 #2B2B2B',
};

export const sizes = {
  touchTarget: 44,
  button: 56,
  field: 56,
  sidePanel: 340,
  dialog: 342,
  sheetCard: 520,
  joinColumn: 440,
  smallVideo: {
    tablet: { width: 208, height: 152 },
    phone: { width: 108, height: 84 },
    phoneLandscape: { width: 136, height: 100 },
  },
  icon: 22,
  iconSmall: 18,
  iconBadge: 14,
};

/** Milliseconds. */
export const durations = {
  press: 80,
  toggle: 150,
  transition: 240,
  progress: 400,
  skeletonPulse: 1200,
  toastVisible: 3500,
};

/** `compactHeight` is an exclusive maximum height in landscape. The others are minimum widths. */
export const breakpoints = { compactHeight: 500, medium: 700, expanded: 1100 };
