import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { StyleSheet } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import ListRow from "@/components/ui/ListRow";
import { SPACING } from "@/constants/theme";

const FaqRow = ({ faq }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} />}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <AppText variant="bodyBold">{faq.question}</AppText>
      </ListRow>
      {isExpanded && (
        <AppText variant="paragraph" selectable style={styles.answer}>
          {faq.answer}
        </AppText>
      )}
    </>
  );
};

export default FaqRow;

const styles = StyleSheet.create({
  answer: { paddingBottom: SPACING.lg },
});
