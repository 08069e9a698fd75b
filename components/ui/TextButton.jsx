import AppText from "./AppText";
import Touchable from "./Touchable";

const TextButton = ({ label, color = "primary", variant = "secondaryBold", ...touchableProps }) => (
  <Touchable {...touchableProps}>
    <AppText variant={variant} color={color} isCentered>
      {label}
    </AppText>
  </Touchable>
);

export default TextButton;
