from dataclasses import dataclass

from app.models.enums import Role


@dataclass(frozen=True)
class Login:
    role: Role
    name: str
    phone: str


OWNER_LOGIN = Login(Role.OWNER, "Latha", "+919000000101")
STAFF_LOGIN = Login(Role.STAFF, "Biju", "+919000000102")
CUSTOMER_LOGIN = Login(Role.CUSTOMER, "Ravi T.", "+919000000163")
LOGINS = [OWNER_LOGIN, STAFF_LOGIN, CUSTOMER_LOGIN]
