from porchlight.config.celery import SCHEDULED_TASKS, app


def test_every_scheduled_task_exists():
    app.loader.import_default_modules()

    assert SCHEDULED_TASKS.keys() - app.tasks.keys() == set()
