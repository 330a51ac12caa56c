from uuid import uuid4

from rest_framework.test import APIClient

from dev.tokens import issue_tokens


class UserClient:
    """Sends JSON requests with a real bearer token."""

    prefix = "/api/v1/"

    def __init__(self, user):
        self.tokens = issue_tokens(user)
        self.api_client = APIClient()
        self.api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {self.tokens['access_token']}")

    def send_request(self, method, route, body=None, **options):
        """A route without a leading slash is relative to prefix."""
        path = route if route.startswith("/") else self.prefix + route
        if method != "get":
            options.setdefault("format", "json")
        return getattr(self.api_client, method)(path, body, **options)

    def get(self, route, query=None, **options):
        return self.send_request("get", route, query, **options)

    def post(self, route, body=None, **options):
        return self.send_request("post", route, {} if body is None else body, **options)

    def patch(self, route, body, **options):
        return self.send_request("patch", route, body, **options)

    def delete(self, route, **options):
        return self.send_request("delete", route, **options)


class FamilyClient(UserClient):
    """One member's phone: requests relative to the family, and a cache kept by the feed."""

    def __init__(self, member):
        super().__init__(member.user)
        self.member = member
        self.prefix = f"/api/v1/families/{member.family_id}/"
        self.cursor = ""
        self.cache = {}

    def create_record(self, collection, **fields):
        """Create a record, assert success, and return its id."""
        response = self.post(collection, {"id": str(uuid4()), **fields})
        assert response.status_code == 201, response.content
        return response.json()["id"]

    def pull_changes(self):
        """Apply the next pull to the cache, as the app does, and return the response body."""
        response = self.get("sync", {"cursor": self.cursor})
        assert response.status_code == 200, response.content
        changes = response.json()
        if changes["is_snapshot"]:
            self.cache = {}
        for table in self.cache.values():
            for record_id in changes["removed_ids"]:
                table.pop(record_id, None)
        for name, records in changes["records"].items():
            self.cache.setdefault(name, {}).update({record["id"]: record for record in records})
        self.cursor = changes["cursor"]
        return changes

    def pull_records(self, collection):
        """Pull, and return the collection's cached records by id."""
        self.pull_changes()
        return self.cache.get(collection, {})
