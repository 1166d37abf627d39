"""Gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

wsgi_app = "config.wsgi:application"
worker_class = "gthread"
# More than all source slots together, so that slow sources leave threads for stored responses.
# Each thread keeps one PostgreSQL connection.
threads = 16
# Two instances on one host would share the default socket path.
control_socket_disable = True
