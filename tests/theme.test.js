import { DARK_COLORS, LIGHT_COLORS } from "@/constants/theme";

const WCAG_AA_RATIO = 4.5;
const TONES = ["primary", "neutral", "danger", "warning", "success", "violet", "teal"];
const TINTS = TONES.map((tone) => `${tone}Tint`);

const pairColors = (textColors, backgrounds) =>
  textColors.flatMap((textColor) => backgrounds.map((background) => [textColor, background]));

const COLOR_PAIRS = [
  ...pairColors(["text", "textMuted"], ["background", "surface", ...TINTS]),
  ...pairColors(TONES, ["background", "surface"]),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...pairColors(["onAppBar", "onAppBarMuted", "dangerOnAppBar"], ["appBar"]),
  ...pairColors(["onPrimary"], ["primary", "danger"]),
  ["navy", "cream"],
];

const getRelativeLuminance = (hexColor) => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hexByte) => parseInt(hexByte, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_name, colors) => {
  it.each(COLOR_PAIRS)("passes WCAG AA for %s on %s", (textColor, background) => {
    expect(getContrastRatio(colors[textColor], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });
});
