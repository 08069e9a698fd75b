import { StyleSheet } from "react-native";

import EmptyRow from "@/components/ui/EmptyRow";
import RowFrame from "@/components/ui/RowFrame";
import SectionHeading from "@/components/ui/SectionHeading";
import { SPACING } from "@/constants/theme";

import QueryList from "./QueryList";

const flattenSections = (sections) =>
  sections
    .filter(({ rows, emptyText }) => rows.length > 0 || emptyText)
    .flatMap((section, sectionIndex) => {
      const sectionKey = section.key ?? section.heading.title;
      return [
        { key: `${sectionKey}`, section, sectionIndex },
        ...section.rows.map((row, rowIndex) => ({
          key: `${sectionKey}:${row.id}`,
          section,
          row,
          rowIndex,
        })),
      ];
    });

/**
 * A QueryList of headed cards of rows. A section is
 * { heading, rows, key?, renderRow?, emptyIcon?, emptyText? }, where `heading` holds the props of a
 * SectionHeading and each row has an `id`. A section with no rows and no emptyText is left out.
 */
const QuerySectionList = ({ sections, renderRow, ...listProps }) => {
  const renderItem = ({ section, sectionIndex, row, rowIndex }) =>
    row ? (
      <RowFrame isFirst={rowIndex === 0} isLast={rowIndex === section.rows.length - 1}>
        {(section.renderRow ?? renderRow)(row)}
      </RowFrame>
    ) : (
      <>
        <SectionHeading
          {...section.heading}
          style={[styles.heading, sectionIndex > 0 && styles.laterHeading]}
        />
        {section.rows.length === 0 && (
          <RowFrame isFirst isLast>
            <EmptyRow icon={section.emptyIcon} text={section.emptyText} />
          </RowFrame>
        )}
      </>
    );

  return (
    <QueryList
      items={flattenSections(sections)}
      renderItem={renderItem}
      initialNumToRender={20}
      skeletonShape="rows"
      ItemSeparatorComponent={null}
      {...listProps}
    />
  );
};

export default QuerySectionList;

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.md },
  laterHeading: { marginTop: SPACING.lg },
});
