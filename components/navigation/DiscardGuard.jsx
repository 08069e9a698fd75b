import { usePreventRemove } from "@react-navigation/native";
import { useNavigation } from "expo-router";
import PencilOff from "lucide-react-native/icons/pencil-off";
import { useState } from "react";
import { Keyboard } from "react-native";

import Dialog from "@/components/ui/Dialog";

/**
 * Asks before its screen is left while hasChanges is true. To leave after a save, render it with
 * hasChanges=false first, and navigate from an effect.
 */
const DiscardGuard = ({ hasChanges }) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  const handleDiscardPress = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <Dialog
      isOpen={blockedAction !== null}
      icon={PencilOff}
      title="Discard your changes?"
      message="If you leave now, you'll lose what you've entered."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={handleDiscardPress}
      onCancel={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;
