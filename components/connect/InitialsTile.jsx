import { View } from "react-native";

import Tile from "@/components/ui/Tile";
import { getInitials } from "@/utils/text";

const TONES = ["primary", "teal", "violet", "warning", "success"];

const getNameTone = (name) => {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return TONES[checksum % TONES.length];
};

/** The initials of name, in a tone that is the same on every screen. */
const InitialsTile = ({ name, isRound }) => (
  <View aria-hidden>
    <Tile tone={getNameTone(name)} label={getInitials(name)} isRound={isRound} />
  </View>
);

export default InitialsTile;
