"""Messages of the `/live` WebSocket, each one JSON text frame."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from app.schemas import Schema


class AuthenticateMessage(Schema):
    """The client's first message."""

    type: Literal["authenticate"]
    token: str


class SubscribeMessage(Schema):
    """Replaces the set of spots that the client watches."""

    type: Literal["subscribe"]
    spot_ids: list[UUID] = Field(max_length=20)


class SubscribedMessage(Schema):
    """Answers each client message. From now on, changes of the feed and these spots arrive."""

    type: Literal["subscribed"] = "subscribed"
    spot_ids: list[UUID]


class SpotChangedMessage(Schema):
    """The spot's runs, courses or leaderboards changed."""

    type: Literal["spotChanged"] = "spotChanged"
    spot_id: UUID


class FeedChangedMessage(Schema):
    """A followed rider uploaded or removed a run."""

    type: Literal["feedChanged"] = "feedChanged"


ClientMessage = AuthenticateMessage | SubscribeMessage
ServerMessage = SubscribedMessage | SpotChangedMessage | FeedChangedMessage


class LiveClientMessage(RootModel[Annotated[ClientMessage, Field(discriminator="type")]]):
    pass


class LiveServerMessage(RootModel[Annotated[ServerMessage, Field(discriminator="type")]]):
    pass
