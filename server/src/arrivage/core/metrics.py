from prometheus_client import Gauge, Histogram

REQUEST_DURATION = Histogram(
    "arrivage_request_duration_seconds", "Time to answer an HTTP request", ["route", "status"]
)
OPEN_SOCKETS = Gauge("arrivage_open_sockets", "WebSockets open on this process")
