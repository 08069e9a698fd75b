from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

from homerow.extensions import db


def test_staff_reply_mails_the_owner(student, ticket, staff_headers, post_message, outbox):
    post_message(ticket, staff_headers)

    assert [mail.recipients for mail in outbox] == [[student.email]]


def test_mail_has_no_ticket_content(ticket, staff_headers, post_message, outbox):
    post_message(ticket, staff_headers, body="Extension granted")

    mail_text = outbox[0].subject + outbox[0].body + outbox[0].html
    assert "Extension granted" not in mail_text
    assert ticket.subject not in mail_text


def test_student_reply_sends_no_mail(ticket, student_headers, post_message, outbox):
    post_message(ticket, student_headers)

    assert outbox == []


def test_repeated_reply_sends_one_mail(ticket, staff_headers, post_message, outbox):
    message_id = post_message(ticket, staff_headers).json["id"]

    post_message(ticket, staff_headers, id=message_id)

    assert len(outbox) == 1


def test_smtp_failure_does_not_fail_the_reply(app, ticket, staff_headers, post_message):
    app.extensions["mailer"] = Mock(side_effect=SMTPServerDisconnected)

    response = post_message(ticket, staff_headers)

    assert (response.status_code, len(ticket.messages)) == (201, 1)


def test_mail_is_sent_outside_a_transaction(app, ticket, staff_headers, post_message):
    transaction_states = []
    app.extensions["mailer"] = lambda _: transaction_states.append(db.session().in_transaction())

    post_message(ticket, staff_headers)

    assert transaction_states == [False]
