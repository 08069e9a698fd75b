import { useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";

import SignInGate from "@/components/account/SignInGate";
import { goBack } from "@/components/navigation/links";
import Screen from "@/components/navigation/Screen";
import { getAvailableData } from "@/components/query/QueryBody";
import QueryFallback from "@/components/query/QueryFallback";
import ReplyComposer from "@/components/tickets/ReplyComposer";
import TicketThread from "@/components/tickets/TicketThread";
import Button from "@/components/ui/Button";
import ScrollBody from "@/components/ui/ScrollBody";
import StateView from "@/components/ui/StateView";
import { useTicket } from "@/hooks/useTickets";
import { getErrorMessage } from "@/utils/errorMessages";

const ThreadFallback = ({ query }) => (
  <ScrollBody>
    {query.error?.code === "ticket_forbidden" ? (
      <StateView icon={Lock} title="Not your ticket" message={getErrorMessage(query.error)}>
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </StateView>
    ) : (
      <QueryFallback query={query} skeletonShape="cards" />
    )}
  </ScrollBody>
);

const TicketScreen = () => {
  const query = useTicket(useLocalSearchParams().id);
  const ticket = getAvailableData(query);
  return (
    <Screen title="Ticket" footer={ticket && <ReplyComposer ticket={ticket} />}>
      <SignInGate subject="tickets">
        {ticket ? <TicketThread query={query} /> : <ThreadFallback query={query} />}
      </SignInGate>
    </Screen>
  );
};

export default TicketScreen;
