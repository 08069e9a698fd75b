import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import Overlay from "./Overlay";
import SectionHeading from "./SectionHeading";

/** A bottom sheet with a title and a Done button. */
const Sheet = ({ title, isOpen, onClose, children }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isOpen={isOpen} onClose={onClose} style={[styles.overlay, { paddingTop: insets.top }]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.sheet, { backgroundColor: colors.surface }]}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <SectionHeading title={title} action={{ label: "Done", onPress: onClose }} />
        {children}
      </ScrollView>
    </Overlay>
  );
};

export default Sheet;

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
  sheet: { flexGrow: 0, borderTopLeftRadius: RADII.chip, borderTopRightRadius: RADII.chip },
  content: { gap: SPACING.md, padding: SPACING.lg },
});
