import json

from fastapi.testclient import TestClient
from httpx2 import Response


class Device:
    """A signed-in client of the API."""

    def __init__(self, client: TestClient, tokens: dict) -> None:
        self._client = client
        self.user_id = tokens["userId"]
        self.access_token = tokens["accessToken"]
        self.refresh_token = tokens["refreshToken"]
        self.headers = {"Authorization": f"Bearer {self.access_token}"}

    def send_push(self, body) -> Response:
        # json.dumps escapes unpaired surrogates as JSON.stringify does; httpx cannot encode them.
        return self.send_raw_push(json.dumps(body))

    def send_raw_push(self, content) -> Response:
        headers = self.headers | {"Content-Type": "application/json"}
        return self._client.post("/sync/push", content=content, headers=headers)

    def push_records(self, *records, **fields) -> list[dict]:
        return self.send_push({"records": records, **fields}).raise_for_status().json()["results"]

    def send_pull(self, **params) -> Response:
        return self._client.get("/sync/pull", params=params, headers=self.headers)

    def pull_page(self, since: int = 0, **params) -> dict:
        return self.send_pull(since=since, **params).raise_for_status().json()

    def pull_records(self, **params) -> list[dict]:
        return self.pull_page(**params)["records"]

    def pull_live_notes(self) -> set[str]:
        records = self.pull_records()
        return {record["content"]["notes"] for record in records if record["deletedAt"] is None}

    def upload_photo(self, key: str, content) -> Response:
        return self._client.put(f"/media/{key}", content=content, headers=self.headers)

    def download_photo(self, key: str) -> Response:
        return self._client.get(f"/media/{key}", headers=self.headers)

    def delete_account(self) -> Response:
        return self._client.delete("/account", headers=self.headers)
