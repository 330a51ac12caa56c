from porchlight.config.settings.environment import env

PURCHASE_VERIFIERS = {
    "app_store": "porchlight.billing.stores.apple.AppStoreVerifier",
    "play_store": "porchlight.billing.stores.google.PlayStoreVerifier",
}

# A store's purchases are refused until all of its settings are present.
APP_STORE_BUNDLE_ID = env.str("APP_STORE_BUNDLE_ID", "")
APP_STORE_APP_ID = env.str("APP_STORE_APP_ID", "")
APP_STORE_ROOT_CERTIFICATE_FILE = env.str("APP_STORE_ROOT_CERTIFICATE_FILE", "")
APP_STORE_ACCEPTS_SANDBOX = env.bool("APP_STORE_ACCEPTS_SANDBOX", False)

PLAY_STORE_PACKAGE_NAME = env.str("PLAY_STORE_PACKAGE_NAME", "")
PLAY_STORE_SERVICE_ACCOUNT_FILE = env.str("PLAY_STORE_SERVICE_ACCOUNT_FILE", "")
PLAY_STORE_API_URL = "https://androidpublisher.googleapis.com"
