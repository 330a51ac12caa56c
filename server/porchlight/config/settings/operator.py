"""Who runs this deployment, as named on the privacy and terms pages."""

from email.utils import parseaddr

from porchlight.config.settings.environment import env

_sender_name, _sender_address = parseaddr(env.str("DEFAULT_FROM_EMAIL"))

OPERATOR_NAME = env.str("OPERATOR_NAME", _sender_name)
OPERATOR_EMAIL = env.str("OPERATOR_EMAIL", _sender_address)
OPERATOR_ADDRESS = env.str("OPERATOR_ADDRESS", "")
