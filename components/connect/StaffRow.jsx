import Clock from "lucide-react-native/icons/clock";
import Mail from "lucide-react-native/icons/mail";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Divider from "@/components/ui/Divider";
import Icon from "@/components/ui/Icon";
import IconButton from "@/components/ui/IconButton";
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
          <View style={styles.officeHours}>
            <Icon icon={Clock} color="textMuted" size={16} />
            <AppText
              aria-label={`Office hours: ${contact.officeHours}`}
              variant="secondary"
              color="textMuted"
              style={styles.officeHoursText}
            >
              {contact.officeHours}
            </AppText>
          </View>
        </>
      ) : null}
    </>
  );
};

export default StaffRow;

const styles = StyleSheet.create({
  divider: { marginBottom: SPACING.md },
  officeHours: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  officeHoursText: { flex: 1 },
});
