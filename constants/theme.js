// The logo and the sign-in screens use these in both themes.
export const BRAND_COLORS = { navy: "#255586", cream: "#FBF1E5", accent: "#74ACD3" };

// A tone is a colour name that also has a `${tone}Tint` background.
export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  primary: "#255586",
  onPrimary: "#FBF1E5",
  primaryEdge: "#173A5E",
  primaryTint: "#E1ECF5",
  appBar: "#255586",
  onAppBar: "#FBF1E5",
  onAppBarMuted: "#C3DAEC",
  appBarHighlight: "#FBF1E52E",
  dangerOnAppBar: "#FFC9C0",
  switchTrack: "#8494A4",
  background: "#FBF1E5",
  surface: "#FFFCF7",
  border: "#E8DAC6",
  scrim: "#0E1C2BA6",
  text: "#16304B",
  textMuted: "#55677A",
  neutral: "#55677A",
  neutralTint: "#FBF1E5",
  danger: "#B3261E",
  dangerEdge: "#7A1711",
  dangerTint: "#FCE6E1",
  warning: "#855000",
  warningTint: "#FCE9C2",
  success: "#1E6B3A",
  successTint: "#DDF0E0",
  violet: "#5B3E9B",
  violetTint: "#ECE5F8",
  teal: "#0F6470",
  tealTint: "#D8EFF0",
};

export const DARK_COLORS = {
  ...BRAND_COLORS,
  primary: "#8FC1E3",
  onPrimary: "#0E1C2B",
  primaryEdge: "#5A90B8",
  primaryTint: "#203C58",
  appBar: "#16314D",
  onAppBar: "#FBF1E5",
  onAppBarMuted: "#C3DAEC",
  appBarHighlight: "#FBF1E52E",
  dangerOnAppBar: "#FFC9C0",
  switchTrack: "#8494A4",
  background: "#0E1C2B",
  surface: "#172A3E",
  border: "#284058",
  scrim: "#000000B3",
  text: "#F6EDE1",
  textMuted: "#A5B6C7",
  neutral: "#A5B6C7",
  neutralTint: "#0E1C2B",
  danger: "#FFAB9F",
  dangerEdge: "#C7776C",
  dangerTint: "#47211F",
  warning: "#F5C46B",
  warningTint: "#40320F",
  success: "#8BD9A3",
  successTint: "#163A25",
  violet: "#C9B5F5",
  violetTint: "#322755",
  teal: "#84D5DD",
  tealTint: "#113B42",
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { badge: 5, field: 10, card: 12, chip: 20 };
export const OUTLINE_WIDTH = 2;
export const KEYCAP_EDGE_WIDTH = 4;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.5;
export const FOCUS_RING_STYLE = {
  outlineWidth: 3,
  outlineStyle: "solid",
  outlineColor: BRAND_COLORS.accent,
};
// The font scale limit for text in a fixed-size shape, and for headings that are already large.
export const COMPACT_FONT_SCALE = 1.3;

export const FONTS = {
  display: "SquadaOne_400Regular",
  regular: "Arimo_400Regular",
  bold: "Arimo_700Bold",
};

// Squada One draws 1 like I and lacks most accented letters, so it is for fixed labels only.
const createDisplayStyle = (fontSize) => ({
  fontFamily: FONTS.display,
  fontSize,
  lineHeight: fontSize + 4,
  letterSpacing: 0.5,
  textTransform: "uppercase",
});

export const TEXT_STYLES = {
  hero: createDisplayStyle(36),
  stateTitle: createDisplayStyle(32),
  header: createDisplayStyle(26),
  button: createDisplayStyle(22),
  section: createDisplayStyle(20),
  overline: createDisplayStyle(16),
  detailTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  paragraph: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
};
