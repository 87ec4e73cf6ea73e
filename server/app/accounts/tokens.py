from jose import JWTError, jwt
from pydantic import SecretStr

from app.models.account import AuthSession

ALGORITHM = "HS256"
# Ours have about 170 characters. A much longer one can nest JSON past the recursion limit.
MAX_TOKEN_LENGTH = 512


def encode_token(auth_session: AuthSession, secret: SecretStr) -> str:
    claims = {"sub": auth_session.id, "exp": auth_session.expires_at}
    return jwt.encode(claims, secret.get_secret_value(), algorithm=ALGORITHM)


def decode_session_id(token: str, secret: SecretStr) -> str | None:
    """Return the session id in `token`, or None if the token is forged or expired."""
    if len(token) > MAX_TOKEN_LENGTH or not token.isascii():
        return None
    try:
        claims = jwt.decode(
            token,
            secret.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require_exp": True, "require_sub": True},
        )
    except JWTError:
        return None
    return str(claims["sub"])
