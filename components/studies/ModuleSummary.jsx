import Layers from "lucide-react-native/icons/layers";

import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import Tile from "@/components/ui/Tile";
import { useProgress } from "@/hooks/useStudentRecord";
import { formatCount, joinDetails } from "@/utils/text";

import ModuleStatusBadge from "./ModuleStatusBadge";

/** The module's credits, year and term, with a signed-in student's status in it. */
const ModuleSummary = ({ module }) => {
  const progressItem = useProgress().data?.items.find(({ moduleId }) => moduleId === module.id);
  return (
    <RowGroup>
      <ListRow
        title={formatCount(module.credits, "credit")}
        subtitle={joinDetails(`Year ${module.year}`, `Term ${module.term}`)}
        leading={<Tile icon={Layers} />}
        badge={progressItem && <ModuleStatusBadge status={progressItem.status} />}
      />
    </RowGroup>
  );
};

export default ModuleSummary;
