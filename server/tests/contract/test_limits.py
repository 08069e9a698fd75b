import pytest

RECORD_ID = "00000000-0000-4000-8000-000000000000"
TITLE_AND_BODY_FIELDS = {
    "POST /tickets": ("subject", "body"),
    f"POST /tickets/{RECORD_ID}/messages": (None, "body"),
    "POST /feedback": ("topic", None),
    f"PUT /me/tasks/{RECORD_ID}": ("title", "notes"),
    "POST /admin/announcements": ("title", "body"),
    "POST /admin/clubs": ("name", "description"),
    "POST /admin/courses": ("title", None),
    "POST /admin/deadlines": ("title", "details"),
    "POST /admin/events": ("title", "description"),
    "POST /admin/faqs": ("question", "answer"),
    "POST /admin/modules": ("title", "description"),
    "POST /admin/outcomes": (None, "weDid"),
    "POST /admin/polls": ("question", None),
    "POST /admin/resources": ("title", None),
    "POST /admin/tasks": ("title", "notes"),
}
TEXT_LIMITS = [
    (endpoint, field_name, max_length)
    for endpoint, field_names in TITLE_AND_BODY_FIELDS.items()
    for field_name, max_length in zip(field_names, (200, 20_000), strict=True)
    if field_name
]


@pytest.mark.parametrize(("endpoint", "field_name", "max_length"), TEXT_LIMITS)
def test_text_is_refused_just_past_its_limit(
    client, staff_headers, endpoint, field_name, max_length
):
    method, path = endpoint.split()

    def is_refused(length):
        body = {field_name: "x" * length}
        response = client.open(path, method=method, json=body, headers=staff_headers)
        return field_name in response.json.get("fieldErrors", {})

    assert (is_refused(max_length), is_refused(max_length + 1)) == (False, True)
