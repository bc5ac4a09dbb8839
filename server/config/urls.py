from django.urls import path

from accounts.views import AccountView, DeviceListView, DeviceView, OtpRequestView, OtpVerifyView
from api.health import HealthView
from sync.views import PullView, PushView

urlpatterns = [
    path("auth/otp/request", OtpRequestView.as_view()),
    path("auth/otp/verify", OtpVerifyView.as_view()),
    path("account", AccountView.as_view()),
    path("devices", DeviceListView.as_view()),
    path("devices/<uuid:id>", DeviceView.as_view()),
    path("sync/push", PushView.as_view()),
    path("sync/pull", PullView.as_view()),
    path("health", HealthView.as_view()),
]

handler400 = "api.error_handlers.handle_bad_request"
handler404 = "api.error_handlers.handle_not_found"
handler500 = "api.error_handlers.handle_server_error"
