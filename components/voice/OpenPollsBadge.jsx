const OpenPollsBadge = () => null;

export default OpenPollsBadge;
