from porchlight.sync.registry import Collection

COLLECTIONS: list[Collection] = []
