import { router } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";

import SignInGate from "@/components/account/SignInGate";
import Screen from "@/components/navigation/Screen";
import QuerySectionList from "@/components/query/QuerySectionList";
import TicketRow from "@/components/tickets/TicketRow";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import { useUserId } from "@/hooks/queries";
import { useTicketList } from "@/hooks/useTickets";
import { NEW_TICKET_KEY, useTicketDraft } from "@/stores/ticketDrafts";
import { hasDraftContent } from "@/utils/tickets";

const buildSections = (tickets) => [
  { heading: { title: "Current" }, rows: tickets.filter(({ status }) => status !== "closed") },
  { heading: { title: "Past" }, rows: tickets.filter(({ status }) => status === "closed") },
];

const TicketListScreen = () => {
  const isSignedIn = useUserId() !== null;
  const query = useTicketList();
  const tickets = query.data ?? [];
  const hasDraft = hasDraftContent(useTicketDraft(NEW_TICKET_KEY));
  const newTicketButton = (
    <Button
      label={hasDraft ? "Finish your draft" : "New ticket"}
      icon={hasDraft ? Pencil : Plus}
      onPress={() => router.navigate("/tickets/new")}
    />
  );
  return (
    <Screen title="Support tickets" footer={isSignedIn && newTicketButton}>
      <SignInGate subject="tickets">
        <QuerySectionList
          query={query}
          sections={buildSections(tickets)}
          renderRow={(ticket) => <TicketRow ticket={ticket} />}
          showsLastUpdated={tickets.length > 0}
          emptyState={
            <StateView
              icon={LifeBuoy}
              title="No tickets yet"
              message="Stuck on something? Ask the department and follow the reply here."
            />
          }
        />
      </SignInGate>
    </Screen>
  );
};

export default TicketListScreen;
