import { View } from "react-native";

import { useColors } from "@/hooks/useColors";

/** A decorative Lucide icon in a theme colour. */
const Icon = ({ icon: LucideIcon, color = "primary", size = 22, ...iconProps }) => {
  const colors = useColors();
  return (
    <View aria-hidden>
      <LucideIcon color={colors[color]} size={size} {...iconProps} />
    </View>
  );
};

export default Icon;
