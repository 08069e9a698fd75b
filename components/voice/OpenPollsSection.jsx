const OpenPollsSection = () => null;

export default OpenPollsSection;
