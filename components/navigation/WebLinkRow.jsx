import ExternalLink from "lucide-react-native/icons/external-link";

import Icon from "@/components/ui/Icon";
import ListRow from "@/components/ui/ListRow";

import { openWebPage } from "./links";

/** A ListRow that opens url in the in-app browser. */
const WebLinkRow = ({ url, ...rowProps }) => (
  <ListRow
    role="link"
    trailing={<Icon icon={ExternalLink} color="textMuted" size={20} />}
    onPress={() => openWebPage(url)}
    {...rowProps}
  />
);

export default WebLinkRow;
