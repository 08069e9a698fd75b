"""The test logins that the seed creates."""

STUDENT_EMAIL = "a.okafor@college.example"
STUDENT_ID = "1234567"
UNLINKED_EMAIL = "new.starter@college.example"
STAFF_EMAIL = "t.nowak@college.example"
