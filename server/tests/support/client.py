import json

from django.test import Client

from dev.otp import get_last_code

PHONE = "9876500001"
OTHER_PHONE = "9876500002"


class ApiClient(Client):
    def __init__(self, token=None, **options):
        super().__init__(headers={"Authorization": f"Bearer {token}"} if token else {}, **options)
        self.sign_in_result = None

    def post_json(self, path, body):
        return self.post_text(path, json.dumps(body))

    def post_text(self, path, text):
        return self.post(path, text, content_type="application/json")

    def request_code(self, phone=PHONE):
        return self.post_json("/auth/otp/request", {"phone": phone})

    def verify_code(self, phone=PHONE, code=None, **fields):
        """Sends the number's last code unless `code` is given."""
        body = {"phone": phone, "code": code or get_last_code(phone), **fields}
        return self.post_json("/auth/otp/verify", body)

    def verify_wrong_code(self, phone=PHONE):
        return self.verify_code(phone, f"{(int(get_last_code(phone)) + 1) % 1_000_000:06d}")

    def push_records(self, *records):
        response = self.post_json("/sync/push", {"records": records})
        assert response.status_code == 200, response.content
        return response.json()

    def pull_page(self, **parameters):
        response = self.get("/sync/pull", parameters)
        assert response.status_code == 200, response.content
        return response.json()

    def pull_all_pages(self, **parameters):
        """Follows nextCursor to the last page, and returns the records and the last cursor."""
        cursor_name = "before" if "before" in parameters else "since"
        records = []
        while True:
            page = self.pull_page(**parameters)
            records += page["records"]
            parameters[cursor_name] = page["nextCursor"]
            if not page["hasMore"]:
                return records, page["nextCursor"]

    def revoke_device(self, device_client):
        return self.delete(f"/devices/{device_client.sign_in_result['deviceId']}")


def sign_in(phone=PHONE, **fields):
    anonymous_client = ApiClient()
    anonymous_client.request_code(phone)
    response = anonymous_client.verify_code(phone, **fields)
    assert response.status_code == 200, response.content
    client = ApiClient(response.json()["token"])
    client.sign_in_result = response.json()
    return client


def get_error(response):
    """Checks the error format, and returns the status and the code."""
    assert response["Content-Type"] == "application/json"
    assert response.json().keys() == {"code", "message"}
    return response.status_code, response.json()["code"]
