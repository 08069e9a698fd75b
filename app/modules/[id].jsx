import { useLocalSearchParams } from "expo-router";

import Screen from "@/components/navigation/Screen";
import QueryBody from "@/components/query/QueryBody";
import ModuleResources from "@/components/resources/ModuleResources";
import LearningOutcomes from "@/components/studies/LearningOutcomes";
import ModuleDeadlines from "@/components/studies/ModuleDeadlines";
import ModuleSummary from "@/components/studies/ModuleSummary";
import Badge from "@/components/ui/Badge";
import DetailHero from "@/components/ui/DetailHero";
import TextSection from "@/components/ui/TextSection";
import { combineQueries } from "@/hooks/queries";
import { useDeadlineList } from "@/hooks/useCalendar";
import { useModule } from "@/hooks/useModules";
import { useResources } from "@/hooks/useResources";

const renderHero = (module) => (
  <DetailHero title={module.title}>
    <Badge label={module.code} />
  </DetailHero>
);

const ModuleScreen = () => {
  const { id } = useLocalSearchParams();
  const moduleQuery = useModule(id);
  const deadlinesQuery = useDeadlineList();
  const resourcesQuery = useResources();
  // A pull refreshes all three queries, but the module shows without waiting for the two lists.
  const query = {
    ...combineQueries({ moduleQuery, deadlinesQuery, resourcesQuery }),
    data: moduleQuery.data,
    dataUpdatedAt: moduleQuery.dataUpdatedAt,
  };

  return (
    <Screen title="Module">
      <QueryBody query={query} renderHero={renderHero}>
        {(module) => (
          <>
            <ModuleSummary module={module} />
            <TextSection title="About" text={module.description} />
            <LearningOutcomes outcomes={module.outcomes} />
            {deadlinesQuery.data && (
              <ModuleDeadlines moduleId={id} deadlines={deadlinesQuery.data} />
            )}
            {resourcesQuery.data && (
              <ModuleResources moduleId={id} resources={resourcesQuery.data} />
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
};

export default ModuleScreen;
