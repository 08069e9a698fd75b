import Clock from "lucide-react-native/icons/clock";
import Mail from "lucide-react-native/icons/mail";
import { StyleSheet } from "react-native";

import Divider from "@/components/ui/Divider";
import IconButton from "@/components/ui/IconButton";
import IconText from "@/components/ui/IconText";
import ListRow from "@/components/ui/ListRow";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { composeEmail } from "./contactLinks";
import InitialsTile from "./InitialsTile";

/** `hasDivider` separates the office hours, for a row that is alone in its card. */
const StaffRow = ({ contact, hasDivider = false }) => {
  const colors = useColors();
  return (
    <>
      <ListRow
        title={contact.name}
        subtitle={contact.role}
        leading={<InitialsTile name={contact.name} isRound />}
        action={
          <IconButton
            icon={Mail}
            label={`Email ${contact.name}`}
            variant="outlined"
            onPress={() => composeEmail(contact.email)}
            style={{ borderColor: colors.primary }}
          />
        }
      />
      {contact.officeHours ? (
        <>
          {hasDivider && <Divider style={styles.divider} />}
          <IconText
            accessible
            aria-label={`Office hours: ${contact.officeHours}`}
            icon={Clock}
            text={contact.officeHours}
            style={styles.officeHours}
          />
        </>
      ) : null}
    </>
  );
};

export default StaffRow;

const styles = StyleSheet.create({
  divider: { marginBottom: SPACING.md },
  officeHours: { marginBottom: SPACING.md },
});
