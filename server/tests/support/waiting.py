import inspect

import anyio

# Only a failing test reaches this timeout.
TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(get_value):
    """Call `get_value`, which may be async, until it returns a truthy value, and return that."""
    with anyio.fail_after(TIMEOUT_SECONDS):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await anyio.sleep(POLL_INTERVAL_SECONDS)
