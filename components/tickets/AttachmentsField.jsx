import Paperclip from "lucide-react-native/icons/paperclip";

import FieldError from "@/components/ui/FieldError";
import ListRow from "@/components/ui/ListRow";
import RowGroup from "@/components/ui/RowGroup";
import Tile from "@/components/ui/Tile";
import { useAttachmentPicker } from "@/hooks/useAttachments";
import { useTicketDraft } from "@/stores/ticketDrafts";
import { MAX_ATTACHMENT_COUNT } from "@/utils/attachments";

import DraftAttachmentRow from "./DraftAttachmentRow";

const AttachmentsField = ({ draftKey }) => {
  const { attachments, refusalMessage, isSending } = useTicketDraft(draftKey);
  const openPicker = useAttachmentPicker(draftKey);
  return (
    <>
      <FieldError message={refusalMessage} />
      {attachments.map((attachment) => (
        <DraftAttachmentRow
          key={attachment.key}
          draftKey={draftKey}
          attachment={attachment}
          isDisabled={isSending}
        />
      ))}
      {attachments.length < MAX_ATTACHMENT_COUNT && (
        <RowGroup>
          <ListRow
            title="Attach files"
            subtitle={`Up to ${MAX_ATTACHMENT_COUNT} files, 10 MB each`}
            leading={<Tile icon={Paperclip} />}
            trailing={null}
            disabled={isSending}
            onPress={openPicker}
          />
        </RowGroup>
      )}
    </>
  );
};

export default AttachmentsField;
