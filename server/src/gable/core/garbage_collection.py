import gc


def reduce_collection_frequency() -> None:
    """The default threshold of 700 allocations adds a third to the time of a large import."""
    gc.set_threshold(50_000)
