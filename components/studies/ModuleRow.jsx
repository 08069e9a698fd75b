import { router } from "expo-router";
import Layers from "lucide-react-native/icons/layers";

import ListRow from "@/components/ui/ListRow";
import Tile from "@/components/ui/Tile";
import { formatCount, joinDetails } from "@/utils/text";

/** `subtitle` replaces the module's code and credits. */
const ModuleRow = ({ module, subtitle }) => {
  const codeNumber = module.code.match(/^\D*(\d{1,4})$/)?.[1];
  return (
    <ListRow
      title={module.title}
      subtitle={subtitle ?? joinDetails(module.code, formatCount(module.credits, "credit"))}
      leading={codeNumber ? <Tile label={codeNumber} /> : <Tile icon={Layers} />}
      onPress={() => router.navigate(`/modules/${module.id}`)}
    />
  );
};

export default ModuleRow;
