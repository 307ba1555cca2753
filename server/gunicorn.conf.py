wsgi_app = "eavelight.wsgi:app"
worker_class = "gevent"
worker_connections = 4000  # Each socket holds one.
# psycopg yields to gevent only if it is imported after gevent's patching, in the worker.
preload_app = False
# Sockets never finish, so a stop always takes this long. It covers a relayed command's wait.
graceful_timeout = 10
accesslog = "-"
control_socket_disable = True
