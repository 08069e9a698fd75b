import pytest


def test_page_is_public_html(client):
    response = client.get("/privacy")

    assert (response.status_code, response.mimetype) == (200, "text/html")


def test_page_links_to_the_department_email(app, client):
    assert f'href="mailto:{app.config["DEPARTMENT_EMAIL"]}' in client.get("/privacy").text


def test_page_discloses_the_android_scanner_metrics(client):
    assert "ML Kit, which sends Google usage metrics" in client.get("/privacy").text


@pytest.mark.parametrize("reference", ["src=", "<link", "url(", "@import"])
def test_page_loads_no_other_resource(client, reference):
    assert reference not in client.get("/privacy").text
