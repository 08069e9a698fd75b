import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import Card from "@/components/ui/Card";
import TextButton from "@/components/ui/TextButton";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useTicketClosure } from "@/hooks/useTickets";
import { showToast } from "@/stores/toast";
import { getErrorMessage } from "@/utils/errorMessages";

import { TICKET_STATUSES } from "./ticketStatuses";

const TicketSummary = ({ ticket }) => {
  const closure = useTicketClosure(ticket.id);
  const { label, tone } = TICKET_STATUSES[ticket.status];

  const handleClosePress = () =>
    closure.mutate(undefined, {
      onSuccess: () => showToast("Ticket closed"),
      onError: (error) => showToast(`Couldn't close the ticket. ${getErrorMessage(error)}`),
    });

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="cardTitle">
        {ticket.subject}
      </AppText>
      <View style={styles.statusRow}>
        <Badge label={label} tone={tone} />
        {ticket.status !== "closed" && (
          <TextButton
            label={closure.isPending ? "Closing…" : "Close ticket"}
            disabled={closure.isPending}
            onPress={handleClosePress}
          />
        )}
      </View>
    </Card>
  );
};

export default TicketSummary;

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.md, paddingBottom: 2 },
  statusRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
  },
});
