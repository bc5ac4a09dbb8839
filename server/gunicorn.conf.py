"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the process count."""

wsgi_app = "config.wsgi:application"
# Threads keep backups flowing while a sign-in waits for the SMS gateway.
worker_class = "gthread"
threads = 4
control_socket_disable = True
# Above the proxy's limits, because the proxy's refusal is JSON and gunicorn's is HTML.
limit_request_line = 8190
limit_request_fields = 8192
