from sayso.core.runtime import Runtime
from sayso.notifications.push.apns import create_apns_gateway
from sayso.notifications.push.fcm import create_fcm_gateway
from sayso.notifications.push.gateway import PushGateway
from sayso.users.models import PushPlatform

SERVICE_NAME_BY_PLATFORM = {PushPlatform.IOS: "APNs", PushPlatform.ANDROID: "FCM"}


def create_push_gateways(runtime: Runtime) -> dict[PushPlatform, PushGateway]:
    """Create the gateway of each platform whose credentials are configured."""
    gateways: dict[PushPlatform, PushGateway | None] = {
        PushPlatform.IOS: create_apns_gateway(runtime),
        PushPlatform.ANDROID: create_fcm_gateway(runtime),
    }
    return {platform: gateway for platform, gateway in gateways.items() if gateway}


def list_unconfigured_push_services(runtime: Runtime) -> list[str]:
    gateways = create_push_gateways(runtime)
    return [name for platform, name in SERVICE_NAME_BY_PLATFORM.items() if platform not in gateways]
