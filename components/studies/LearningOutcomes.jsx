import Target from "lucide-react-native/icons/target";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import SectionHeading from "@/components/ui/SectionHeading";

const LearningOutcomes = ({ outcomes }) =>
  outcomes.length > 0 && (
    <>
      <SectionHeading title="Learning outcomes" />
      <RowGroup>
        {outcomes.map((outcome, index) => (
          <ListRow key={index} leading={<Icon icon={Target} size={20} />}>
            <AppText selectable>{outcome}</AppText>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );

export default LearningOutcomes;
