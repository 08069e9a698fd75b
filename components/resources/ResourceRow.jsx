import WebLinkRow from "@/components/navigation/WebLinkRow";
import Tile from "@/components/ui/Tile";
import { RESOURCE_TYPES } from "@/constants/resourceTypes";
import { useCachedModule } from "@/hooks/useModules";
import { getHostname, joinDetails } from "@/utils/text";

const ResourceRow = ({ resource }) => {
  const module = useCachedModule(resource.moduleId);
  const { label, tone, icon } = RESOURCE_TYPES[resource.type];
  const hostname = resource.type === "link" && getHostname(resource.url);
  return (
    <WebLinkRow
      title={resource.title}
      subtitle={joinDetails(label, module?.code, hostname)}
      leading={<Tile tone={tone} icon={icon} />}
      url={resource.url}
    />
  );
};

export default ResourceRow;
