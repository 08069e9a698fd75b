import SearchX from "lucide-react-native/icons/search-x";

import Button from "./Button";
import StateView from "./StateView";

/** The state of a search or filter without results, which offers to clear it. */
const NoMatchesState = ({ clearLabel = "Clear search", onClear, ...stateProps }) => (
  <StateView icon={SearchX} {...stateProps}>
    <Button label={clearLabel} variant="secondary" onPress={onClear} />
  </StateView>
);

export default NoMatchesState;
