import { router } from "expo-router";

import RowGroup from "@/components/ui/RowGroup";
import SectionHeading from "@/components/ui/SectionHeading";
import { useLatestGrade } from "@/hooks/useStudentRecord";

import GradeRow from "./GradeRow";

const openGrades = () => router.navigate("/grades");

const LatestGradeSection = () => {
  const grade = useLatestGrade();
  if (!grade) return null;
  return (
    <>
      <SectionHeading
        title="Your latest grade"
        action={{ label: "See all", "aria-label": "See all grades", onPress: openGrades }}
      />
      <RowGroup>
        <GradeRow grade={grade} showsModule onPress={openGrades} />
      </RowGroup>
    </>
  );
};

export default LatestGradeSection;
