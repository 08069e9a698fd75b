import { KeyboardAvoidingView } from "react-native";

import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";

/** Ends at the top of the keyboard. It must be mounted before the keyboard opens. */
const KeyboardSafeView = (viewProps) => (
  <KeyboardAvoidingView
    // Android is edge-to-edge and does not resize the window, so both platforms need a behavior.
    behavior="padding"
    // Android's hide event excludes the system bars from screenY, which would leave padding behind.
    enabled={useIsKeyboardVisible()}
    {...viewProps}
  />
);

export default KeyboardSafeView;
