import { StyleSheet } from "react-native";

import ListRow from "@/components/ui/ListRow";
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
 * A QueryList of headed cards of rows. A section is { heading, rows, key?, renderRow?, emptyText? },
 * where `heading` holds the props of a SectionHeading and each row has an `id`. A section without
 * rows shows its emptyText, or is left out.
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
            <ListRow subtitle={section.emptyText} />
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
