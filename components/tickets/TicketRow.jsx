import { router } from "expo-router";
import { StyleSheet } from "react-native";

import Badge from "@/components/ui/Badge";
import BadgeRow from "@/components/ui/BadgeRow";
import ListRow from "@/components/ui/ListRow";
import Tile from "@/components/ui/Tile";
import { useClock } from "@/hooks/useClock";
import { useTicketDraft } from "@/stores/ticketDrafts";
import { formatAge } from "@/utils/dates";
import { hasDraftContent } from "@/utils/tickets";

import { TICKET_STATUSES } from "./ticketStatuses";

const TicketRow = ({ ticket }) => {
  const clock = useClock();
  const draft = useTicketDraft(ticket.id);
  const { label, tone, icon } = TICKET_STATUSES[ticket.status];
  return (
    <ListRow
      title={ticket.subject}
      subtitle={formatAge(ticket.lastMessageAt, clock)}
      leading={<Tile tone={tone} icon={icon} />}
      onPress={() => router.navigate(`/tickets/${ticket.id}`)}
    >
      <BadgeRow style={styles.badges}>
        <Badge label={label} tone={tone} />
        {ticket.hasUnreadReply && <Badge label="New reply" tone="warning" />}
        {hasDraftContent(draft) && <Badge label="Draft" tone="violet" />}
      </BadgeRow>
    </ListRow>
  );
};

export default TicketRow;

const styles = StyleSheet.create({
  badges: { marginTop: 2 },
});
