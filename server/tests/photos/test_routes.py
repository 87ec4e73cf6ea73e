import errno
from decimal import Decimal
from io import BytesIO

import pytest
from PIL import Image
from sqlmodel import select

from app.models.base import generate_id
from app.models.customer import Customer
from app.models.enums import Role, SyncTable
from app.models.lot import Lot
from app.models.photo import Photo
from app.models.sync import Tombstone
from app.photos.storage import delete_photo_files
from tests.photos.builders import build_image
from tests.support import get_error, run_concurrently

IMAGE = build_image()


def upload_photo(caller, lot_id, content=IMAGE, **fields):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return caller.post("/photos", data={"lotId": lot_id, **fields}, files=files)


def download_photo(caller, photo):
    return caller.get(f"/photos/{photo.remote_id}")


def list_files(settings):
    return [path for path in settings.photo_directory.rglob("*") if path.is_file()]


@pytest.fixture
def customer(facility, save_row):
    return save_row(Customer(facility_id=facility.id, name="Ravi T."))


@pytest.fixture
def create_lot(facility, customer, owner, save_row):
    def create(code):
        lot = Lot(
            facility_id=facility.id,
            code=code,
            customer_id=customer.id,
            raw_kg=Decimal(250),
            created_by=owner.member.id,
        )
        return save_row(lot)

    return create


@pytest.fixture
def lot(create_lot):
    return create_lot("L-0001")


@pytest.fixture
def photo(staff, lot, session):
    return session.get_one(Photo, upload_photo(staff, lot.id).json()["id"])


@pytest.fixture
def delete_row(save_row):
    return lambda row: save_row(row.sqlmodel_update({"deleted": True}))


class TestUpload:
    def test_token_is_required(self, client, lot):
        assert upload_photo(client, lot.id).status_code == 401

    def test_customer_is_refused(self, facility, customer, lot, create_member_client):
        caller = create_member_client(facility, Role.CUSTOMER, customer.id)

        assert get_error(upload_photo(caller, lot.id)) == (403, "forbidden")

    def test_row_has_the_devices_id_and_time(self, staff, lot):
        photo_id = generate_id()

        response = upload_photo(staff, lot.id, photoId=photo_id, takenAt="2026-08-01T10:00+05:30")

        row = response.json()
        assert (row["id"], row["takenAt"]) == (photo_id, "2026-08-01T04:30:00.000Z")

    def test_row_gets_the_next_change_sequence(self, lot, photo):
        assert photo.change_sequence > lot.change_sequence

    def test_unknown_lot_is_a_missing_parent(self, staff):
        assert get_error(upload_photo(staff, generate_id())) == (409, "parent_missing")

    def test_lot_of_another_facility_is_a_missing_parent(self, other_owner, lot):
        assert get_error(upload_photo(other_owner, lot.id)) == (409, "parent_missing")

    def test_id_of_another_lots_photo_is_refused(self, staff, photo, create_lot):
        response = upload_photo(staff, create_lot("L-0002").id, photoId=photo.id)

        assert get_error(response) == (403, "forbidden")

    def test_id_that_is_a_path_is_refused(self, staff, lot):
        assert get_error(upload_photo(staff, lot.id, photoId="../a")) == (422, "invalid_request")

    def test_bytes_that_are_no_image_are_refused(self, staff, lot):
        assert get_error(upload_photo(staff, lot.id, b"<html>")) == (422, "invalid_image")

    def test_file_of_10_mb_is_accepted(self, staff, lot):
        assert upload_photo(staff, lot.id, IMAGE.ljust(10 * 2**20)).status_code == 200

    def test_file_of_11_mb_is_refused(self, staff, lot):
        response = upload_photo(staff, lot.id, IMAGE.ljust(11 * 2**20))

        assert get_error(response) == (413, "body_too_large")

    def test_deleted_lot_and_customer_are_restored(self, staff, session, customer, lot, delete_row):
        delete_row(lot)
        delete_row(customer)

        upload_photo(staff, lot.id).raise_for_status()

        session.expire_all()
        assert (lot.deleted, customer.deleted) == (False, False)

    def test_lot_deleted_after_the_photo_was_taken_stays_deleted(
        self, staff, session, lot, delete_row
    ):
        delete_row(lot)

        upload_photo(staff, lot.id, takenAt="2025-01-07T10:00:00.000Z").raise_for_status()

        session.refresh(lot)
        assert lot.deleted

    def test_full_disk_leaves_no_row_and_no_file(self, staff, lot, session, settings, monkeypatch):
        def raise_disk_full(descriptor):
            raise OSError(errno.ENOSPC, "No space left on device")

        monkeypatch.setattr("os.fsync", raise_disk_full)

        assert upload_photo(staff, lot.id).status_code == 500
        assert (session.exec(select(Photo)).all(), list_files(settings)) == ([], [])


class TestRepeatedUpload:
    def test_concurrent_repeats_return_one_row(self, staff, lot, settings):
        def upload(photo_id):
            return upload_photo(staff, lot.id, photoId=photo_id).json()

        rows = run_concurrently(upload, [generate_id()] * 4)

        assert rows == [rows[0]] * 4
        assert len(list_files(settings)) == 1

    def test_same_bytes_without_an_id_return_the_same_row(self, staff, lot, photo):
        assert upload_photo(staff, lot.id).json()["id"] == photo.id

    def test_other_bytes_do_not_replace_the_file(self, staff, lot, photo):
        original_content = download_photo(staff, photo).content

        upload_photo(staff, lot.id, build_image(colour="red"), photoId=photo.id)

        assert download_photo(staff, photo).content == original_content

    def test_missing_file_is_written_again(self, staff, lot, photo, settings):
        delete_photo_files(settings.photo_directory, [photo.remote_id])

        upload_photo(staff, lot.id, photoId=photo.id)

        assert download_photo(staff, photo).status_code == 200

    def test_deleted_photo_stays_deleted(self, staff, lot, photo, delete_row):
        delete_row(photo)

        assert upload_photo(staff, lot.id, photoId=photo.id).json()["deleted"] is True

    def test_deleted_lot_stays_deleted(self, staff, session, lot, photo, delete_row):
        delete_row(lot)

        upload_photo(staff, lot.id, photoId=photo.id).raise_for_status()

        session.refresh(lot)
        assert lot.deleted

    def test_purged_photo_is_refused(self, staff, lot, save_row):
        tombstone = Tombstone(
            facility_id=lot.facility_id,
            table=SyncTable.PHOTOS,
            row_id=generate_id(),
            customer_id=lot.customer_id,
            is_purged=True,
        )

        response = upload_photo(staff, lot.id, photoId=save_row(tombstone).row_id)

        assert get_error(response) == (409, "row_purged")


class TestDownload:
    def test_token_is_required(self, client, photo):
        assert download_photo(client, photo).status_code == 401

    def test_other_facility_gets_404(self, other_owner, photo):
        assert download_photo(other_owner, photo).status_code == 404

    def test_other_customer_gets_404(self, facility, photo, create_member_client):
        caller = create_member_client(facility, Role.CUSTOMER, generate_id())

        assert download_photo(caller, photo).status_code == 404

    def test_lots_customer_gets_the_image(self, facility, customer, photo, create_member_client):
        caller = create_member_client(facility, Role.CUSTOMER, customer.id)

        response = download_photo(caller, photo)

        assert response.headers["Content-Type"] == "image/jpeg"
        assert Image.open(BytesIO(response.content)).size == (40, 20)

    def test_deleted_photo_is_hidden(self, owner, photo, delete_row):
        delete_row(photo)

        assert download_photo(owner, photo).status_code == 404

    def test_photo_of_a_deleted_lot_is_hidden(self, owner, lot, photo, delete_row):
        delete_row(lot)

        assert download_photo(owner, photo).status_code == 404

    def test_missing_file_gives_404(self, owner, photo, settings):
        delete_photo_files(settings.photo_directory, [photo.remote_id])

        assert get_error(download_photo(owner, photo)) == (404, "not_found")
