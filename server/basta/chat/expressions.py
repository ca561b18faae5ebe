"""SQL expressions about the member who is bound as `member_id`.

Chat builds its statements from these once, at import: building a statement takes SQLAlchemy
longer than PostgreSQL takes to run it.
"""

from sqlalchemy import Uuid, bindparam, case, exists, func, select

from basta.accounts.models import Block
from basta.chat.models import Conversation

MEMBER_ID = bindparam("member_id", type_=Uuid())

IS_SELLER = Conversation.seller_id == MEMBER_ID
IS_BUYER = Conversation.buyer_id == MEMBER_ID
IS_MEMBER = IS_SELLER | IS_BUYER
OTHER_MEMBER_ID = case((IS_SELLER, Conversation.buyer_id), else_=Conversation.seller_id)

IS_BLOCKED_BY_MEMBER = exists().where(
    Block.blocker_id == MEMBER_ID, Block.blocked_id == OTHER_MEMBER_ID
)

UNREAD_COUNT = case((IS_SELLER, Conversation.unread_by_seller), else_=Conversation.unread_by_buyer)
SELECT_TOTAL_UNREAD_COUNT = select(func.coalesce(func.sum(UNREAD_COUNT), 0)).where(IS_MEMBER)
