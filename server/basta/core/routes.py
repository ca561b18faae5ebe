from typing import Literal

from apiflask import APIBlueprint
from redis import Redis, RedisError
from sqlalchemy import select

from basta.core.authentication import public
from basta.core.config import get_redis_options
from basta.core.database import get_session
from basta.core.dependencies import get_dependencies
from basta.core.errors import ApiError
from basta.core.schemas import ResponseSchema

blueprint = APIBlueprint("health", __name__)


class Health(ResponseSchema):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@public
@blueprint.output(Health)
def check_health() -> Health:
    """Answer 200 when the database answers."""
    get_session().execute(select(1))
    return Health()


@blueprint.get("/ready")
@public
@blueprint.output(Health)
def check_readiness() -> Health:
    """Answer 200 when the database and Redis both answer."""
    get_session().execute(select(1))
    if redis_url := get_dependencies().settings.redis_url:
        try:
            with Redis.from_url(redis_url, **get_redis_options()) as redis:
                redis.ping()
        except RedisError as error:
            raise ApiError(503, "service_unavailable", "Redis is unavailable") from error
    return Health()
