wsgi_app = "eavelight.wsgi:app"
worker_class = "gevent"
worker_connections = 4000  # Each socket holds one.
# psycopg yields to gevent only if it is imported after gevent's patching, in the worker.
preload_app = False
# A stop waits this long for open sockets. It covers the wait of a relayed command.
graceful_timeout = 10
accesslog = "-"
control_socket_disable = True
