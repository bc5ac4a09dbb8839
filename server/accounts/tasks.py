from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from accounts.models import OtpChallenge
from accounts.otp import CODE_LIFETIME

# The count of wrong codes outlives the code, so that waiting for expiry gives no extra guesses.
CHALLENGE_RETENTION = timedelta(days=1)


@shared_task
def expire_otp_challenges() -> None:
    now = timezone.now()
    OtpChallenge.objects.filter(sent_at__lte=now - CHALLENGE_RETENTION).delete()
    expired_challenges = OtpChallenge.objects.filter(sent_at__lte=now - CODE_LIFETIME)
    expired_challenges.exclude(code_hash="").update(code_hash="")
