from datetime import timedelta
from threading import Event

from app.core.clock import get_current_time
from app.main import create_scheduler


def test_every_job_is_scheduled(context):
    context.settings.run_jobs = True

    assert {job.name for job in create_scheduler(context).get_jobs()} == {
        "delete_expired_sign_in_rows",
        "purge_deleted_rows",
        "purge_applied_items",
        "deliver_due_messages(push)",
        "deliver_due_messages(whatsapp)",
        "deliver_due_messages(sms)",
        "send_gateway_alert",
        "purge_inbox",
    }


def test_late_job_is_not_skipped(context, request):
    scheduler = create_scheduler(context)
    job_ran = Event()
    due_at = get_current_time() - timedelta(minutes=1)
    scheduler.add_job(job_ran.set, "interval", hours=1, next_run_time=due_at)

    scheduler.start()
    request.addfinalizer(scheduler.shutdown)

    assert job_ran.wait(timeout=60)
