import Layers from "lucide-react-native/icons/layers";
import { useState } from "react";

import Screen from "@/components/navigation/Screen";
import QuerySectionList from "@/components/query/QuerySectionList";
import ModuleRow from "@/components/studies/ModuleRow";
import SegmentedControl from "@/components/ui/SegmentedControl";
import StateView from "@/components/ui/StateView";
import { useAccount } from "@/hooks/useAccount";
import { useModules } from "@/hooks/useModules";
import { groupItems } from "@/utils/collections";
import { spellNumber, sumCredits } from "@/utils/studies";
import { formatCount } from "@/utils/text";

const YEAR_OPTIONS = [1, 2].map((year) => ({ value: year, label: `Year ${year}` }));

const createTermSections = (modules) =>
  [...groupItems(modules, (module) => module.term)].map(([term, rows]) => ({
    heading: {
      title: `Term ${spellNumber(term)}`,
      detail: formatCount(sumCredits(rows), "credit"),
    },
    rows,
  }));

const ModulesScreen = () => {
  const query = useModules();
  const programmeYear = useAccount().data?.programmeYear;
  const [pressedYear, setPressedYear] = useState(null);
  const year = pressedYear ?? programmeYear ?? 1;
  const yearModules = query.data?.filter((module) => module.year === year) ?? [];

  return (
    <Screen title="Modules">
      <QuerySectionList
        query={query}
        header={
          <SegmentedControl
            label="Year"
            options={YEAR_OPTIONS}
            value={year}
            onChange={setPressedYear}
          />
        }
        sections={createTermSections(yearModules)}
        renderRow={(module) => <ModuleRow module={module} />}
        emptyState={
          <StateView
            icon={Layers}
            title="No modules yet"
            message={`Year ${year} modules will appear here when the department adds them.`}
          />
        }
      />
    </Screen>
  );
};

export default ModulesScreen;
