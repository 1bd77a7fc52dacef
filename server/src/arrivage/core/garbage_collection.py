import gc

# One message to a thousand sockets crosses the default of 700 several times. Its short-lived objects are
# then promoted, which triggers a full collection every few messages and pauses the process.
YOUNG_GENERATION_THRESHOLD = 20_000


def reduce_collection_pauses() -> None:
    """Call it once the process has imported its modules, whose objects later collections then skip."""
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
