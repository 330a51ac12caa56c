"""Remote push. A gateway whose credentials are empty is off."""

from porchlight.config.settings.environment import env

PUSH_SENDER = "porchlight.notifications.gateways.GatewayPushSender"

# The path of the .p8 key file.
APNS_KEY_FILE = env.str("APNS_KEY_FILE", "")
APNS_KEY_ID = env.str("APNS_KEY_ID") if APNS_KEY_FILE else ""
APNS_TEAM_ID = env.str("APNS_TEAM_ID") if APNS_KEY_FILE else ""
APNS_TOPIC = env.str("APNS_TOPIC", "app.porchlight.family")
APNS_URL = env.str("APNS_URL", "https://api.push.apple.com")

# The path of the service account's JSON key file.
FCM_KEY_FILE = env.str("FCM_KEY_FILE", "")
FCM_URL = "https://fcm.googleapis.com"
