import EyeOff from "lucide-react-native/icons/eye-off";

import ListRow from "@/components/ui/ListRow";
import Tile from "@/components/ui/Tile";
import ToggleRow from "@/components/ui/ToggleRow";
import { useUserId } from "@/hooks/queries";

const AnonymityRow = ({ isAnonymous, isDisabled, onToggle }) =>
  useUserId() === null ? (
    <ListRow
      title="Always anonymous"
      subtitle="You're not signed in, so your feedback isn't linked to you."
      leading={<Tile icon={EyeOff} />}
    />
  ) : (
    <ToggleRow
      title="Send anonymously"
      subtitle={isAnonymous ? "Your name won't be stored" : "Staff will see who sent it"}
      leading={<Tile icon={EyeOff} />}
      isOn={isAnonymous}
      isDisabled={isDisabled}
      onToggle={onToggle}
    />
  );

export default AnonymityRow;
