def get_error(response):
    """Return the (status, code) of an error response from the test client."""
    return response.status_code, response.json["code"]


def get_item_values(response, field_name):
    return [item[field_name] for item in response.json["items"]]
