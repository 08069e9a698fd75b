const DueTasksSection = () => null;

export default DueTasksSection;
