import CircleCheck from "lucide-react-native/icons/circle-check";
import Paperclip from "lucide-react-native/icons/paperclip";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import FieldError from "@/components/ui/FieldError";
import Icon from "@/components/ui/Icon";
import IconButton from "@/components/ui/IconButton";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { removeAttachment, startUpload } from "@/stores/ticketDrafts";
import { describeUploadError, formatFileSize, isUploadRetryable } from "@/utils/attachments";

const DraftAttachmentRow = ({ draftKey, attachment, isDisabled }) => {
  const colors = useColors();
  const { id, filename, sizeBytes, progress, error } = attachment;
  const isUploading = !id && !error;
  const percent = Math.floor(progress * 100);
  return (
    <Card tone={error && "danger"} style={styles.row}>
      {isUploading && (
        <View
          style={[styles.progress, { width: `${percent}%`, backgroundColor: colors.primaryTint }]}
        />
      )}
      {isUploading && <Icon icon={Paperclip} size={20} />}
      {id ? <Icon icon={CircleCheck} color="success" size={20} /> : null}
      <View style={styles.text}>
        <AppText variant="secondaryBold" numberOfLines={1} ellipsizeMode="middle">
          {filename}
        </AppText>
        {error ? (
          <FieldError message={describeUploadError(error)} />
        ) : (
          <AppText variant="caption" color="textMuted">
            {isUploading ? `Uploading… ${percent}%` : formatFileSize(sizeBytes)}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {error && isUploadRetryable(error) && (
          <IconButton
            icon={RotateCw}
            label={`Retry ${filename}`}
            onPress={() => startUpload(draftKey, attachment)}
          />
        )}
        <IconButton
          icon={X}
          label={`Remove ${filename}`}
          disabled={isDisabled}
          onPress={() => removeAttachment(draftKey, attachment)}
        />
      </View>
    </Card>
  );
};

export default DraftAttachmentRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    padding: 0,
    paddingLeft: SPACING.md,
  },
  progress: { position: "absolute", top: 0, bottom: 0, left: 0 },
  text: { flex: 1, paddingVertical: 6 },
  actions: { flexDirection: "row" },
});
