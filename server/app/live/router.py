import asyncio
from contextlib import suppress
from typing import TypeVar
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from app.auth.sessions import authenticate_token
from app.dependencies import AppResources
from app.errors import UnauthorizedError
from app.live.hub import LiveHub, Subscriber
from app.live.schemas import AuthenticateMessage, SubscribedMessage, SubscribeMessage
from app.resources import Resources
from app.schemas import Schema

AUTHENTICATION_TIMEOUT_S = 10
UNAUTHORIZED_CLOSE_CODE = 4401

MessageT = TypeVar("MessageT", bound=Schema)

router = APIRouter()


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, resources: AppResources) -> None:
    hub: LiveHub = websocket.state.live_hub
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        token = await receive_token(websocket)
        with hub.register_subscriber(await get_user_id(resources, token)) as subscriber:
            await websocket.send_text(SubscribedMessage(spot_ids=[]).model_dump_json())
            tasks = [
                asyncio.create_task(receive_subscriptions(websocket, subscriber)),
                asyncio.create_task(send_changes(websocket, subscriber, resources, token)),
            ]
            try:
                # Both loops end only by raising, and the first exception ends the connection.
                await asyncio.gather(*tasks)
            finally:
                for task in tasks:
                    task.cancel()


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_S):
            return (await receive_message(websocket, AuthenticateMessage)).token
    except TimeoutError:
        raise WebSocketException(
            status.WS_1008_POLICY_VIOLATION, "Authentication timeout"
        ) from None


async def receive_subscriptions(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        message = await receive_message(websocket, SubscribeMessage)
        subscriber.spot_ids = set(message.spot_ids)
        await websocket.send_text(SubscribedMessage(spot_ids=message.spot_ids).model_dump_json())


async def send_changes(
    websocket: WebSocket, subscriber: Subscriber, resources: Resources, token: str
) -> None:
    while True:
        message = await subscriber.messages.get()
        # The token may have expired or been revoked since the connection opened.
        await get_user_id(resources, token)
        await websocket.send_text(message.model_dump_json())


async def receive_message(websocket: WebSocket, message_type: type[MessageT]) -> MessageT:
    try:
        return message_type.model_validate_json(await websocket.receive_text())
    except (ValidationError, KeyError):  # Starlette raises KeyError for a binary frame.
        reason = f"Expected {message_type.__name__} as a JSON text frame"
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, reason) from None


async def get_user_id(resources: Resources, token: str) -> UUID:
    try:
        async with resources.open_database() as db:
            return (await authenticate_token(db, resources.settings, token)).user_id
    except UnauthorizedError:
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, "Invalid token") from None
    except SQLAlchemyError:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "Database unavailable") from None
