"""Finds what a phone number may sign in to: its invites and its customer records."""

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, not_, or_, select

from app.accounts.schemas import Membership
from app.models.base import generate_id
from app.models.customer import Customer
from app.models.enums import Role
from app.models.facility import Facility, Member
from app.sync.counter import lock_facility

ROLES_BY_PRIVILEGE = [Role.OWNER, Role.STAFF, Role.CUSTOMER]


def match_customer_phone(phone: str) -> ColumnElement[bool]:
    return and_(Customer.phone == phone, not_(Customer.deleted), not_(Customer.anonymised))


def find_member_rows(session: Session, phone: str) -> list[tuple[Member, Facility, str | None]]:
    """Return each active member of `phone` with its facility and its customer's name, if any."""
    return list(
        session.exec(
            select(Member, Facility, Customer.name)
            .join(Facility, col(Facility.id) == Member.facility_id)
            .outerjoin(Customer, col(Customer.id) == Member.customer_id)
            .where(Member.phone == phone, Member.active)
            .where(or_(Member.role != Role.CUSTOMER, match_customer_phone(phone)))
            .order_by(col(Member.created_at), col(Customer.created_at), col(Member.id))
        )
    )


def is_phone_invited(session: Session, phone: str) -> bool:
    customer_id = session.exec(select(Customer.id).where(match_customer_phone(phone))).first()
    return customer_id is not None or bool(find_member_rows(session, phone))


def link_customers(session: Session, phone: str) -> None:
    """Give each customer with `phone` an active member, in one transaction for each facility."""
    active_member = select(Member.id).where(
        Member.customer_id == Customer.id, Member.phone == phone, Member.active
    )
    unlinked_customers = (
        select(Customer)
        .where(match_customer_phone(phone), ~active_member.exists())
        .order_by(col(Customer.created_at))
    )
    for facility_id in {customer.facility_id for customer in session.exec(unlinked_customers)}:
        counter = lock_facility(session, facility_id)
        # Read again under the lock: a push may have changed a number since the first read.
        customers = session.exec(unlinked_customers.where(Customer.facility_id == facility_id))
        for customer in customers.all():
            member = session.exec(
                select(Member).where(Member.customer_id == customer.id, Member.phone == phone)
            ).first() or Member(
                facility_id=facility_id,
                phone=phone,
                name="",
                role=Role.CUSTOMER,
                customer_id=customer.id,
            )
            member.active = True
            counter.stamp_row(member)
            session.add(member)
        session.commit()


def link_memberships(session: Session, phone: str) -> list[Membership]:
    """Accept the invites of the verified `phone`. Return its memberships, most privileged first."""
    link_customers(session, phone)
    rows = find_member_rows(session, phone)
    linked_user_ids = (member.auth_user_id for member, _, _ in rows if member.auth_user_id)
    auth_user_id = next(linked_user_ids, generate_id())
    memberships = []
    for member, facility, customer_name in rows:
        if member.auth_user_id is None:
            member.auth_user_id = auth_user_id
            session.commit()
        memberships.append(
            Membership(
                id=member.id,
                facility_id=facility.id,
                facility_name=facility.name,
                facility_place=facility.place,
                auth_user_id=member.auth_user_id,
                name=customer_name or member.name,
                phone=phone,
                role=member.role,
                customer_id=member.customer_id,
                active=member.active,
            )
        )
    return sorted(memberships, key=lambda membership: ROLES_BY_PRIVILEGE.index(membership.role))
