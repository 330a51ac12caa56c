from datetime import timedelta

# The app's queue gives up on a write before it is this old.
MAX_QUEUED_WRITE_AGE = timedelta(days=90)
