import Paperclip from "lucide-react-native/icons/paperclip";
import { ActivityIndicator, StyleSheet } from "react-native";

import { openWebPage } from "@/components/navigation/links";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useAttachmentUrlRequest } from "@/hooks/useAttachments";
import { useColors } from "@/hooks/useColors";
import { showToast } from "@/stores/toast";
import { formatFileSize } from "@/utils/attachments";
import { getErrorMessage } from "@/utils/errorMessages";

const AttachmentLink = ({ attachment: { id, filename, sizeBytes } }) => {
  const colors = useColors();
  const urlRequest = useAttachmentUrlRequest();

  const handleLinkPress = () =>
    urlRequest.mutate(id, {
      onSuccess: (url) => openWebPage(url),
      onError: (error) => showToast(`Couldn't open the file. ${getErrorMessage(error)}`),
    });

  return (
    <Touchable
      role="link"
      aria-label={`Open ${filename}, ${formatFileSize(sizeBytes)}`}
      aria-busy={urlRequest.isPending}
      disabled={urlRequest.isPending}
      onPress={handleLinkPress}
      style={[styles.link, { backgroundColor: colors.primaryTint }]}
    >
      {urlRequest.isPending ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={Paperclip} size={18} />
      )}
      <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle" style={styles.filename}>
        {filename}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.size}
      >
        {formatFileSize(sizeBytes)}
      </AppText>
    </Touchable>
  );
};

export default AttachmentLink;

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: 10,
    borderRadius: RADII.field,
  },
  filename: { flexGrow: 1, flexShrink: 1 },
  size: { flexShrink: 0 },
});
