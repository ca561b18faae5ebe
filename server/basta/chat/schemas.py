from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from basta.accounts.member_summary import MemberSummary
from basta.chat.models import MAX_MESSAGE_LENGTH, MessageKind
from basta.core.errors import FieldValueError
from basta.core.fields import ClientId, Latitude, Longitude, MultilineText
from basta.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, Page
from basta.core.realtime import ServerEvent
from basta.core.schemas import ResponseSchema, Schema
from basta.listings.models import ListingStatus, ListingType
from basta.media.schemas import Photo

MAX_SEQUENCE_NUMBER = 2**31 - 1
CONTENT_FIELDS_BY_KIND = {"text": {"text"}, "photo": {"photo_url"}, "location": {"lat", "lng"}}

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE_NUMBER)]


class OpenConversationRequest(Schema):
    listing_id: UUID


class MessageQuery(Schema):
    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,9}$")] | None = None
    after_sequence_number: SequenceNumber | None = None
    page_size: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class SendMessageRequest(Schema):
    client_id: ClientId
    conversation_id: UUID
    kind: Literal["text", "photo", "location"]
    text: Annotated[MultilineText, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)] | None = None
    photo_url: Annotated[str, Field(max_length=200)] | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_content_of_kind(self) -> Self:
        content = {"text": self.text, "photo_url": self.photo_url, "lat": self.lat, "lng": self.lng}
        expected_fields = CONTENT_FIELDS_BY_KIND[self.kind]
        if {name for name, value in content.items() if value is not None} != expected_fields:
            names = " and ".join(sorted(expected_fields))
            raise FieldValueError("invalid", f"A {self.kind} message takes exactly {names}")
        return self


class ReceiptRequest(Schema):
    conversation_id: UUID
    # The last message, when omitted.
    sequence_number: SequenceNumber = MAX_SEQUENCE_NUMBER


class TypingRequest(Schema):
    conversation_id: UUID


class Message(ResponseSchema):
    id: UUID
    conversation_id: UUID
    sequence_number: int
    sender_id: UUID
    client_id: str
    kind: MessageKind
    text: str | None
    photo_url: str | None
    photo: Photo | None
    lat: float | None
    lng: float | None
    offer_id: UUID | None
    is_removed: bool
    sent_at: datetime
    read_at: datetime | None


class MessagePage(Page[Message]):
    pass


class ConversationListing(ResponseSchema):
    id: UUID
    title: str
    type: ListingType
    status: ListingStatus
    price_minor: int | None
    currency: str
    photo: Photo | None
    is_reserved_for_viewer: bool


class Conversation(ResponseSchema):
    id: UUID
    listing_id: UUID
    seller_id: UUID
    buyer_id: UUID
    listing: ConversationListing
    other_member: MemberSummary
    last_message: Message | None
    last_message_text: str
    # The time of creation while there is no message.
    last_message_at: datetime
    unread_by_seller: int
    unread_by_buyer: int
    # The viewer's.
    unread_count: int
    # The other member's.
    delivered_sequence_number: int
    read_sequence_number: int
    is_blocked_by_viewer: bool


class ConversationPage(Page[Conversation]):
    pass


class UnreadTotal(ResponseSchema):
    total_unread_count: int


class MessageAck(ResponseSchema):
    client_id: str
    id: UUID
    conversation_id: UUID
    sequence_number: int
    sent_at: datetime


class MessageError(ResponseSchema):
    client_id: str | None
    code: str
    message: str


class ReceiptUpdate(ResponseSchema):
    conversation_id: UUID
    delivered_sequence_number: int
    read_sequence_number: int


class UnreadUpdate(ResponseSchema):
    conversation_id: UUID
    unread_count: int
    total_unread_count: int


class TypingUpdate(ResponseSchema):
    conversation_id: UUID


class ConversationListingUpdate(ResponseSchema):
    conversation_id: UUID
    listing: ConversationListing


MESSAGE_ACK = ServerEvent("message:ack", MessageAck)
MESSAGE_ERROR = ServerEvent("message:error", MessageError)
MESSAGE_NEW = ServerEvent("message:new", Message)
MESSAGE_UPDATE = ServerEvent("message:update", Message)
RECEIPT_UPDATE = ServerEvent("receipt:update", ReceiptUpdate)
UNREAD_UPDATE = ServerEvent("unread:update", UnreadUpdate)
TYPING_UPDATE = ServerEvent("typing:update", TypingUpdate)
LISTING_UPDATE = ServerEvent("listing:update", ConversationListingUpdate)
