"""Performs the demo members' actions through the real API."""

from uuid import uuid4

from flask import Flask
from sqlalchemy import update

from basta.accounts.models import User
from basta.core.database import open_transaction
from dev.demo.data import PHOTO_DIRECTORY, Json
from dev.demo.member_client import MemberClient


class DemoMarket:
    def __init__(self, app: Flask) -> None:
        self.app = app
        self.members: dict[str, MemberClient] = {}
        self.listing_ids: dict[str, str] = {}

    def register_member(self, member: Json, password: str) -> None:
        response = self.app.test_client().post(
            "/auth/register", json=member | {"password": password}
        )
        client = MemberClient(self.app, response.get_json()["user"]["id"])
        client.send_request("PATCH", "/account", json=member)
        with self.app.app_context(), open_transaction() as session:
            session.execute(
                update(User)
                .filter_by(id=client.member_id)
                .values(is_moderator=member["isModerator"])
            )
        self.members[member["key"]] = client

    def publish_listing(self, listing: Json) -> None:
        owner = self.members[listing["owner"]]
        photo_urls = [
            owner.send_request(
                "POST", "/media", data={"file": (PHOTO_DIRECTORY / name).open("rb")}
            )["url"]
            for name in listing["photos"]
        ]
        body = listing["fields"] | {"photoUrls": photo_urls}
        self.listing_ids[listing["key"]] = owner.send_request("POST", "/listings", json=body)["id"]

    def add_favorite(self, favorite: Json) -> None:
        path = f"/favorites/{self.listing_ids[favorite['listing']]}"
        self.members[favorite["member"]].send_request("PUT", path)

    def save_search(self, saved_search: Json) -> None:
        member = self.members[saved_search["member"]]
        member.send_request("POST", "/saved-searches", json=saved_search["search"])

    def perform_step(self, script: Json, step: Json) -> None:
        """Have the actor read the conversation, then do what the step adds to that."""
        actor, buyer = self.members[step["actor"]], self.members[script["buyer"]]
        listing_id, body = self.listing_ids[script["listing"]], step["body"]
        conversation = buyer.send_request("POST", "/conversations", json={"listingId": listing_id})
        path, last_message = f"/conversations/{conversation['id']}", conversation["lastMessage"]
        actor.emit_event("message:read", {"conversationId": conversation["id"]})
        match step["action"]:
            case "send":
                actor.emit_event("message:send", {"conversationId": conversation["id"], **body})
            case "offer":
                listing_ids = [self.listing_ids[key] for key in body.get("listings", [])]
                terms = {"clientId": str(uuid4()), "currency": "JOD", "listingIds": listing_ids}
                actor.send_request("POST", f"{path}/offers", json=terms | body)
            case "accept":
                actor.send_request("POST", f"/offers/{last_message['offerId']}/accept")
            case "reserve" | "complete":
                change = {"status": f"{step['action']}d", "counterpartyId": buyer.member_id}
                actor.send_request("PATCH", f"/listings/{listing_id}", json=change)
            case "review":
                deal_id = actor.send_request("GET", f"{path}/deal")["deal"]["id"]
                actor.send_request("POST", f"/deals/{deal_id}/reviews", json=body)
            case "report":
                target = {"targetType": "message", "targetId": last_message["id"]}
                actor.send_request("POST", "/reports", json=target | body)
