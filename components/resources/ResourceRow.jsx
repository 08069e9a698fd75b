import ExternalLink from "lucide-react-native/icons/external-link";

import { openWebPage } from "@/components/navigation/links";
import Icon from "@/components/ui/Icon";
import ListRow from "@/components/ui/ListRow";
import Tile from "@/components/ui/Tile";
import { RESOURCE_TYPES } from "@/constants/resourceTypes";
import { useCachedModule } from "@/hooks/useModules";
import { getHostname, joinDetails } from "@/utils/text";

const ResourceRow = ({ resource }) => {
  const module = useCachedModule(resource.moduleId);
  const { label, tone, icon } = RESOURCE_TYPES[resource.type];
  const hostname = resource.type === "link" && getHostname(resource.url);
  return (
    <ListRow
      role="link"
      title={resource.title}
      subtitle={joinDetails(label, module?.code, hostname)}
      leading={<Tile tone={tone} icon={icon} />}
      trailing={<Icon icon={ExternalLink} color="textMuted" size={20} />}
      onPress={() => openWebPage(resource.url)}
    />
  );
};

export default ResourceRow;
