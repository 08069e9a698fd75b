import Layers from "lucide-react-native/icons/layers";

import ChipGroup from "@/components/ui/ChipGroup";
import SearchField from "@/components/ui/SearchField";
import SelectField from "@/components/ui/SelectField";
import { RESOURCE_TYPES } from "@/constants/resourceTypes";
import { useModules } from "@/hooks/useModules";
import { joinDetails } from "@/utils/text";

const TYPE_OPTIONS = [
  { value: null, label: "All" },
  ...Object.entries(RESOURCE_TYPES).map(([value, type]) => ({ value, label: type.pluralLabel })),
];

/** `filters` is { searchText, type, moduleId }. */
const ResourceFilters = ({ filters, onChange }) => {
  const { data: modules = [] } = useModules();
  return (
    <>
      <SearchField
        label="Search resources"
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ ...filters, searchText })}
      />
      <ChipGroup
        label="Type"
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
      <SelectField
        label="Module"
        isLabelHidden
        placeholder="All modules"
        icon={Layers}
        options={modules.map(({ id, code, title }) => ({
          value: id,
          label: joinDetails(code, title),
        }))}
        value={filters.moduleId}
        onChange={(moduleId) => onChange({ ...filters, moduleId })}
      />
    </>
  );
};

export default ResourceFilters;
