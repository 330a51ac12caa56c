"""Remote push. A gateway whose credentials are empty is off."""

from porchlight.config.settings.environment import env

PUSH_SENDER = "porchlight.notifications.gateways.GatewayPushSender"

# The contents of the .p8 key file.
APNS_PRIVATE_KEY = env.str("APNS_PRIVATE_KEY", "", multiline=True)
APNS_KEY_ID = env.str("APNS_KEY_ID") if APNS_PRIVATE_KEY else ""
APNS_TEAM_ID = env.str("APNS_TEAM_ID") if APNS_PRIVATE_KEY else ""
APNS_TOPIC = env.str("APNS_TOPIC", "app.porchlight.family")
APNS_URL = env.str("APNS_URL", "https://api.push.apple.com")

# The contents of the service account's JSON key file.
FCM_SERVICE_ACCOUNT = env.json("FCM_SERVICE_ACCOUNT", {})
FCM_URL = "https://fcm.googleapis.com"
