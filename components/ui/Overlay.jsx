import { Modal, Pressable, StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";

/** A modal over a scrim. The scrim, Android's back button and VoiceOver's escape all close it. */
const Overlay = ({ isOpen, onClose, style, children }) => {
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isOpen}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { backgroundColor: colors.scrim }, style]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
};

export default Overlay;

const styles = StyleSheet.create({
  scrim: { flex: 1 },
});
