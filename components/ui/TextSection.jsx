import AppText from "./AppText";
import SectionHeading from "./SectionHeading";

/** A heading and a paragraph. Renders nothing when text is empty. */
const TextSection = ({ title, text }) =>
  text ? (
    <>
      <SectionHeading title={title} />
      <AppText variant="paragraph" selectable>
        {text}
      </AppText>
    </>
  ) : null;

export default TextSection;
