"""Gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

wsgi_app = "config.wsgi:application"
worker_class = "gthread"
# Slow sources can hold 16 threads: 8 for forecasts, 6 for tiles and 1 for each snapshot. The
# others serve stored responses. Each thread keeps one PostgreSQL connection.
threads = 20
# Two instances on one host would share the default socket path.
control_socket_disable = True
