from porchlight.config.settings.environment import env

DAY_SECONDS = 24 * 60 * 60

OAUTH2_PROVIDER = {
    "OAUTH2_VALIDATOR_CLASS": "porchlight.accounts.oauth.PorchlightValidator",
    "ALLOWED_REDIRECT_URI_SCHEMES": ["porchlight"],
    "SCOPES": {"family": "Use Porchlight"},
    "ACCESS_TOKEN_EXPIRE_SECONDS": 15 * 60,
    "REFRESH_TOKEN_EXPIRE_SECONDS": 180 * DAY_SECONDS,
    # A phone that lost a refresh response may retry until it uses the successor token.
    "REFRESH_TOKEN_GRACE_PERIOD_SECONDS": 30 * DAY_SECONDS,
    "REFRESH_TOKEN_REUSE_PROTECTION": True,
    "PKCE_REQUIRED": True,
    "COMPLIANT_BCP_RFC9700_ACCESS_TOKEN_TRANSPORT": True,
    "COMPLIANT_BCP_RFC9700_PKCE_METHOD": True,
    "COMPLIANT_BCP_RFC9700_IMPLICIT_GRANT": True,
    "COMPLIANT_BCP_RFC9700_PASSWORD_GRANT": True,
    "COMPLIANT_BCP_RFC9700_AUTHZ_RESPONSE_ISS": True,
}

# The toolkit can hash stored tokens only without a grace period, which must resend a token.
SILENCED_SYSTEM_CHECKS = ["oauth2_provider.W006"]

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["porchlight.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["porchlight.core.parsers.OrjsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["porchlight.core.renderers.OrjsonRenderer"],
    "DEFAULT_THROTTLE_CLASSES": ["rest_framework.throttling.UserRateThrottle"],
    "DEFAULT_THROTTLE_RATES": {"user": env.str("API_RATE_LIMIT", "3000/min")},
    "DEFAULT_SCHEMA_CLASS": "porchlight.core.openapi.PorchlightSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "porchlight.core.errors.handle_api_exception",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Porchlight API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": ["porchlight.core.openapi.require_response_fields"],
}
