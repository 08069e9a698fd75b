import { router } from "expo-router";
import Library from "lucide-react-native/icons/library";

import EmptyRow from "@/components/ui/EmptyRow";
import RowGroup from "@/components/ui/RowGroup";
import SectionHeading from "@/components/ui/SectionHeading";

import ResourceRow from "./ResourceRow";

// These rows are not virtualised, so the rest are left to the Resources screen.
const MAX_ROW_COUNT = 10;

const ModuleResources = ({ moduleId, resources }) => {
  const moduleResources = resources.filter((resource) => resource.moduleId === moduleId);
  const action = moduleResources.length > MAX_ROW_COUNT && {
    label: `See all ${moduleResources.length}`,
    onPress: () => router.navigate({ pathname: "/resources", params: { moduleId } }),
  };
  return (
    <>
      <SectionHeading title="Resources" action={action} />
      <RowGroup>
        {moduleResources.slice(0, MAX_ROW_COUNT).map((resource) => (
          <ResourceRow key={resource.id} resource={resource} />
        ))}
        {moduleResources.length === 0 && (
          <EmptyRow icon={Library} text="No resources for this module yet" />
        )}
      </RowGroup>
    </>
  );
};

export default ModuleResources;
