import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";

import IconButton from "./IconButton";
import TextField from "./TextField";

const SearchField = ({ label, value, onChangeText, ...inputProps }) => (
  <TextField
    role="searchbox"
    aria-label={label}
    placeholder={label}
    icon={Search}
    value={value}
    onChangeText={onChangeText}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    maxLength={100}
    trailing={
      value ? (
        <IconButton
          icon={X}
          label="Clear the text"
          onPress={() => onChangeText("")}
          style={styles.clearButton}
        />
      ) : null
    }
    {...inputProps}
  />
);

export default SearchField;

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md },
});
