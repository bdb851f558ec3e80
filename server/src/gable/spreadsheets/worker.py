"""Runs an import step in a worker process, so a large file cannot block or exhaust the server."""

import resource
import sys
from collections.abc import Callable
from typing import TypeVar

from anyio import BrokenWorkerProcess, fail_after, to_process

from gable.core.errors import TooLargeError
from gable.core.garbage_collection import reduce_collection_frequency

MAX_MEMORY_BYTES = 2**30
PARSE_TIMEOUT_SECONDS = 120

ResultT = TypeVar("ResultT")


async def run_in_worker_process(
    operation: Callable[[], ResultT], *, timeout_seconds: int = PARSE_TIMEOUT_SECONDS
) -> ResultT:
    try:
        with fail_after(timeout_seconds):
            return await to_process.run_sync(call_with_memory_limit, operation, cancellable=True)
    # A failed allocation in python-calamine aborts the process instead of raising MemoryError.
    except (BrokenWorkerProcess, MemoryError, TimeoutError) as error:
        limit = f"{timeout_seconds} seconds" if type(error) is TimeoutError else "1 GB of memory"
        raise TooLargeError(
            "file_too_complex",
            f"This file needs more than the limit of {limit}. "
            "Copy just the rows and columns that you need into a new file.",
        ) from error


def call_with_memory_limit(operation: Callable[[], ResultT]) -> ResultT:
    reduce_collection_frequency()
    original_limits = resource.getrlimit(resource.RLIMIT_AS)
    # macOS refuses a limit below the address space that it reserves for every process.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, original_limits[1]))
    try:
        return operation()
    finally:
        # The same worker renders PDFs.
        resource.setrlimit(resource.RLIMIT_AS, original_limits)
