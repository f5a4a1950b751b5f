"""Gunicorn settings. WEB_CONCURRENCY sets the number of workers.

Never enable preload_app: it imports psycopg and redis before gevent patches the standard library.
"""

worker_class = "gevent"
worker_connections = 10_000
