"""Keeps the members through which a customer signs in consistent with the customer."""

from collections.abc import Sequence

from sqlmodel import Session, col, select, update

from app.accounts.sessions import revoke_member_sessions
from app.models.account import AuthSession
from app.models.customer import Customer
from app.models.facility import Member


def find_customer_members(session: Session, customer: Customer) -> Sequence[Member]:
    return session.exec(
        select(Member).where(
            Member.customer_id == customer.id, Member.facility_id == customer.facility_id
        )
    ).all()


def deactivate_customer_members(session: Session, customer: Customer) -> None:
    for member in find_customer_members(session, customer):
        member.active = False
        revoke_member_sessions(session, member)


def scrub_customer_members(session: Session, customer: Customer) -> None:
    for member in find_customer_members(session, customer):
        member.name = ""
        member.phone = None
        member.auth_user_id = None
        session.exec(
            update(AuthSession).where(col(AuthSession.member_id) == member.id).values(phone="")
        )
