import Badge from "@/components/ui/Badge";
import { useTicketList } from "@/hooks/useTickets";
import { formatCount } from "@/utils/text";

const UnreadRepliesBadge = () => {
  const { data: tickets = [] } = useTicketList();
  const unreadCount = tickets.filter((ticket) => ticket.hasUnreadReply).length;
  if (unreadCount === 0) return null;
  return <Badge tone="success" label={formatCount(unreadCount, "reply", "replies")} />;
};

export default UnreadRepliesBadge;
