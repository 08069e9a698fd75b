import ListRow from "./ListRow";
import Tile from "./Tile";

/** The only row of a section that has no content. */
const EmptyRow = ({ icon, text }) => (
  <ListRow subtitle={text} leading={<Tile tone="neutral" icon={icon} />} />
);

export default EmptyRow;
