"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the process count."""

wsgi_app = "config.wsgi:application"
# Threads keep backups flowing while a sign-in waits for the SMS gateway.
worker_class = "gthread"
threads = 4
# Above the proxy's limit, so that the proxy refuses a long URL first, in JSON.
limit_request_line = 8190
