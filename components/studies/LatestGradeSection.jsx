const LatestGradeSection = () => null;

export default LatestGradeSection;
