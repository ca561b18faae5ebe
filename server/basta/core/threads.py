"""Keeps CPU-bound work from stalling the other connections of a gevent worker."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent
from gevent.monkey import is_module_patched

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Call `function`, which must release the GIL and use no Flask context, on a native thread.

    Call `release_connection` first, so that the wait holds no database connection.
    """
    if not is_module_patched("socket"):
        return function(*args, **kwargs)
    return gevent.get_hub().threadpool.apply(function, args, kwargs)
