from typing import Any
from uuid import uuid4

from flask import Flask
from sqlalchemy import select

from basta.accounts.authentication import create_access_token
from basta.accounts.models import LoginSession
from basta.core.database import open_transaction
from dev.demo.data import Json


class MemberClient:
    """Calls the API in process, as one registered member."""

    def __init__(self, app: Flask, member_id: str) -> None:
        self.app = app
        self.member_id = member_id

    def create_token(self) -> str:
        """Issue a token per call, because the seed's clock jumps past each token's expiry."""
        with self.app.app_context(), open_transaction() as session:
            query = select(LoginSession).filter_by(user_id=self.member_id)
            return create_access_token(session.scalars(query).one())

    def send_request(self, method: str, path: str, **options: Any) -> Any:
        headers = {"Authorization": f"Bearer {self.create_token()}"}
        response = self.app.test_client().open(path, method=method, headers=headers, **options)
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} failed while seeding: {response.text}")
        return response.json if response.data else None

    def emit_event(self, name: str, payload: Json) -> None:
        socket = self.app.extensions["socketio"].test_client(
            self.app, auth={"token": self.create_token()}
        )
        socket.emit(name, {"clientId": str(uuid4()), **payload})
        errors = [event for event in socket.get_received() if event["name"] == "message:error"]
        socket.disconnect()
        if errors:
            raise RuntimeError(f"{name} failed while seeding: {errors}")
