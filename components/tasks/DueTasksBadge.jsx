const DueTasksBadge = () => null;

export default DueTasksBadge;
