import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import QueryBanners from "@/components/query/QueryBanners";
import Banner from "@/components/ui/Banner";
import { SPACING } from "@/constants/theme";
import { useAccessibilityAnnouncement } from "@/hooks/useAccessibilityAnnouncement";
import { useClock } from "@/hooks/useClock";
import { useReadReceipt } from "@/hooks/useTickets";
import { useSendingDraft } from "@/stores/ticketDrafts";
import { buildThreadRows } from "@/utils/tickets";

import MessageBubble from "./MessageBubble";
import TicketSummary from "./TicketSummary";

const renderMessage = ({ item }) => <MessageBubble message={item} />;

const ClosedNotice = () => (
  <View style={styles.closedNotice}>
    <Banner
      icon={CircleCheck}
      tone="primary"
      message="This ticket is closed. Send a reply to reopen it."
    />
  </View>
);

/** The list is inverted so that it opens at the newest message, which puts its footer at the top. */
const TicketThread = ({ query }) => {
  const ticket = query.data;
  const clock = useClock();
  const listRef = useRef(null);
  const sendingDraft = useSendingDraft(ticket.id);
  useReadReceipt(query);
  useAccessibilityAnnouncement(ticket.hasUnreadReply && "New reply from the department");

  useEffect(() => {
    if (sendingDraft) listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [sendingDraft]);

  return (
    <>
      <QueryBanners query={query} style={styles.banners} />
      <FlatList
        ref={listRef}
        inverted
        data={buildThreadRows(ticket.messages, sendingDraft, clock)}
        renderItem={renderMessage}
        // Detaching off-screen views, Android's default, breaks text selection.
        removeClippedSubviews={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={ticket.status === "closed" ? ClosedNotice : null}
        ListFooterComponent={<TicketSummary ticket={ticket} />}
      />
    </>
  );
};

export default TicketThread;

const styles = StyleSheet.create({
  banners: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  content: { flexGrow: 1, justifyContent: "flex-end", padding: SPACING.lg },
  closedNotice: { paddingTop: SPACING.lg },
});
