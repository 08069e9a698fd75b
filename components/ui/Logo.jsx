import Svg, { Path, Rect } from "react-native-svg";

import { BRAND_COLORS } from "@/constants/theme";

const Logo = ({ size }) => (
  <Svg width={size} height={size} viewBox="0 0 96 96">
    <Rect x={4} y={8} width={88} height={86} rx={22} fill={BRAND_COLORS.accent} />
    <Rect x={4} y={2} width={88} height={82} rx={22} fill={BRAND_COLORS.cream} />
    <Path d="M31 18h11v15h12V18h11v40H54V43H42v15H31z" fill={BRAND_COLORS.navy} />
    <Rect x={37} y={66} width={22} height={5} rx={2.5} fill={BRAND_COLORS.accent} />
  </Svg>
);

export default Logo;
