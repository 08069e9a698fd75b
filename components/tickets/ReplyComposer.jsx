import Paperclip from "lucide-react-native/icons/paperclip";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import FieldError from "@/components/ui/FieldError";
import IconButton from "@/components/ui/IconButton";
import TextField from "@/components/ui/TextField";
import { DISABLED_OPACITY, RADII, SPACING } from "@/constants/theme";
import { useAttachmentPicker } from "@/hooks/useAttachments";
import { useTicketReply } from "@/hooks/useTickets";
import { editDraft, useTicketDraft } from "@/stores/ticketDrafts";
import { findAttachmentsError, findBodyError } from "@/utils/tickets";

import DraftAttachmentRow from "./DraftAttachmentRow";
import SendFailureBanner from "./SendFailureBanner";

// Limits as fractions of the window height, so that the composer fits above the keyboard.
const ATTACHMENTS_HEIGHT_RATIO = 0.21;
const INPUT_HEIGHT_RATIO = 0.14;

const ReplyComposer = ({ ticket }) => {
  const { height } = useWindowDimensions();
  const { body, attachments, refusalMessage, isSending, sendError } = useTicketDraft(ticket.id);
  const reply = useTicketReply(ticket);
  const openPicker = useAttachmentPicker(ticket.id);
  const [showsValidation, setShowsValidation] = useState(false);
  const validationError = findBodyError(body) ?? findAttachmentsError(attachments);

  const handleSendPress = () => {
    setShowsValidation(validationError !== null);
    if (!validationError) reply.mutate();
  };

  // While the draft is being sent, the thread shows it instead.
  const inputText = isSending ? "" : body;
  return (
    <>
      {!isSending && attachments.length > 0 && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height * ATTACHMENTS_HEIGHT_RATIO }}
          contentContainerStyle={styles.attachments}
        >
          {attachments.map((attachment) => (
            <DraftAttachmentRow key={attachment.key} draftKey={ticket.id} attachment={attachment} />
          ))}
        </ScrollView>
      )}
      <FieldError message={refusalMessage} />
      <SendFailureBanner error={sendError} onRetry={handleSendPress} />
      <View style={styles.inputRow}>
        <IconButton
          icon={Paperclip}
          label="Attach files"
          disabled={isSending}
          onPress={openPicker}
          style={styles.attachButton}
        />
        <View style={styles.field}>
          <TextField
            multiline
            aria-label="Reply"
            placeholder="Your reply"
            value={inputText}
            rows={inputText ? undefined : 1}
            readOnly={isSending}
            onChangeText={(text) => editDraft(ticket.id, { body: text })}
            style={[styles.input, { maxHeight: height * INPUT_HEIGHT_RATIO }]}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label="Send reply"
          variant="filled"
          aria-busy={isSending}
          disabled={isSending}
          onPress={handleSendPress}
          style={[styles.sendButton, isSending && styles.busyButton]}
        />
      </View>
      <FieldError message={showsValidation && validationError} />
    </>
  );
};

export default ReplyComposer;

const styles = StyleSheet.create({
  attachments: { gap: SPACING.sm },
  inputRow: { flexDirection: "row", alignItems: "flex-end" },
  attachButton: { height: 50, marginLeft: -10 },
  field: { flex: 1 },
  input: { minHeight: 46, paddingTop: 14, paddingBottom: 14 },
  sendButton: { width: 50, height: 50, marginLeft: SPACING.sm, borderRadius: RADII.card },
  busyButton: { opacity: DISABLED_OPACITY },
});
