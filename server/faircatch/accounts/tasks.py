"""Celery tasks."""

from celery import shared_task

from faircatch.accounts.sign_in import delete_expired_codes
from faircatch.accounts.tokens import delete_expired_token_families


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_token_families()
