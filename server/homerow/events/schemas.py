from homerow.core.schemas import MAX_BODY_LENGTH, RecordSchema, Text, Timestamp


class EventSchema(RecordSchema):
    """previousStartAt and previousVenue are null except for 7 days after that value changes."""

    title = Text(required=True)
    description = Text(MAX_BODY_LENGTH, min_length=0, load_default="")
    start_at = Timestamp(required=True)
    end_at = Timestamp(required=True)
    venue = Text(required=True)
    check_in_opens_at = Timestamp(metadata={"description": "Default: 15 minutes before startAt."})
    check_in_closes_at = Timestamp(metadata={"description": "Default: endAt."})
    previous_start_at = Timestamp(
        required=True, dump_only=True, allow_none=True, attribute="previous_time"
    )
    previous_venue = Text(required=True, dump_only=True, allow_none=True)


class StaffEventSchema(EventSchema):
    check_in_code = Text(required=True, dump_only=True)
