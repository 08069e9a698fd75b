from homerow.announcements.models import Category
from tests.factories.accounts import create_headers


class FeedReader:
    """A device that stores its cursor between reads, as the app does."""

    def __init__(self, client):
        self.client = client
        self.headers = create_headers()
        self.query = {}

    def enable_categories(self, *enabled_categories, **values):
        categories = {category: category in enabled_categories for category in Category}
        body = {"categories": categories, **values}
        return self.client.put("/notification-preferences", json=body, headers=self.headers)

    def read_page(self):
        page = self.client.get("/notifications", query_string=self.query, headers=self.headers).json
        self.query = {"cursor": page["nextCursor"]}
        return page

    def read_values(self, field_name):
        return [entry[field_name] for entry in self.read_page()["items"]]
