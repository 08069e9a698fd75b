import { Children } from "react";
import { View } from "react-native";

import RowFrame from "./RowFrame";

/** A card of a few rows, with dividers. For an unbounded list, use QuerySectionList. */
const RowGroup = ({ children }) => {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowFrame key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowFrame>
      ))}
    </View>
  );
};

export default RowGroup;
