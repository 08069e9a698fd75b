import { View } from "react-native";

import { useColors } from "@/hooks/useColors";

const Divider = ({ style }) => {
  const colors = useColors();
  return <View style={[{ height: 1, backgroundColor: colors.border }, style]} />;
};

export default Divider;
