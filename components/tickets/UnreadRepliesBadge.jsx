const UnreadRepliesBadge = () => null;

export default UnreadRepliesBadge;
