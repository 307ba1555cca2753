"""Size limits. Counts apply to one network."""

# A device takes at least one unicast address, and a network has 32,000.
MAX_DEVICE_COUNT = 32_000
MAX_GROUP_COUNT = 2_000
MAX_EFFECT_COUNT = 1_000
MAX_SCHEDULE_COUNT = 500
MAX_MEMBER_COUNT = 200
MAX_INTEGRATION_COUNT = 50
MAX_SCENES_PER_GROUP = 5
MAX_NAME_LENGTH = 80

# Large enough for one bulk request to cover a whole network.
MAX_JSON_BODY_BYTES = 10 * 1024 * 1024

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_PHOTO_MEGAPIXELS = 50
