"""A python-dbusmock template: BlueZ with one adapter and one light that has the proxy service.

dbusmock's bluez5 template has no GATT objects, so this adds them. The light echoes each write.
"""

import dbus
from dbusmock import OBJECT_MANAGER_IFACE, mockobject
from dbusmock.templates import bluez5

BUS_NAME = bluez5.BUS_NAME
MAIN_OBJ = bluez5.MAIN_OBJ
SYSTEM_BUS = True
IS_OBJECT_MANAGER = True

CHARACTERISTIC_IFACE = "org.bluez.GattCharacteristic1"
BEACON = b"\x01\x01"


def expand_uuid(short_uuid):
    return f"0000{short_uuid}-0000-1000-8000-00805f9b34fb"


def declare_signal(interface, name, signature):
    """dbus-next subscribes only to signals in the introspection data, where dbusmock omits them."""

    def emit_signal(self, *arguments):
        pass

    emit_signal.__name__ = name
    signal = dbus.service.signal(interface)(emit_signal)
    signal._dbus_signature = signature
    signal._dbus_args = [f"argument{index}" for index, _ in enumerate(dbus.Signature(signature))]
    interfaces = mockobject.DBusMockObject._dbus_class_table["dbusmock.mockobject.DBusMockObject"]
    interfaces.setdefault(interface, {})[name] = signal


def set_connected(light, is_connected):
    for name in ("Connected", "ServicesResolved"):
        light.UpdateProperties(bluez5.DEVICE_IFACE, {name: dbus.Boolean(is_connected)})


def connect_light(light):
    if mockobject.objects["/org/bluez/hci0"].props[bluez5.ADAPTER_IFACE]["Discovering"]:
        raise dbus.DBusException("le-connection-abort-by-local", name="org.bluez.Error.Failed")
    if light.props[bluez5.DEVICE_IFACE]["Blocked"]:
        raise dbus.DBusException("le-connection-refused", name="org.bluez.Error.Failed")
    set_connected(light, True)


def add_proxy_service(mock, light_path):
    service_path = f"{light_path}/service0001"
    data_out_path = f"{service_path}/char0004"

    def notify_value(value):
        changes = {"Value": dbus.Array(value, signature="y", variant_level=1)}
        mockobject.objects[data_out_path].EmitSignal(
            dbus.PROPERTIES_IFACE,
            "PropertiesChanged",
            "sa{sv}as",
            [CHARACTERISTIC_IFACE, changes, []],
        )

    def write_value(_characteristic, value, options):
        if options["type"] != "command":
            raise dbus.DBusException("Data In has no response", name="org.bluez.Error.NotSupported")
        notify_value(value)

    mock.AddObject(service_path, "org.bluez.GattService1", {"UUID": expand_uuid("1828")}, [])
    mock.AddObject(
        f"{service_path}/char0002",
        CHARACTERISTIC_IFACE,
        {"UUID": expand_uuid("2add")},
        [("WriteValue", "aya{sv}", "", write_value)],
    )
    mock.AddObject(
        data_out_path,
        CHARACTERISTIC_IFACE,
        {"UUID": expand_uuid("2ade")},
        [("StartNotify", "", "", lambda _characteristic: notify_value(BEACON))],
    )


def load(mock, _parameters):
    declare_signal(dbus.PROPERTIES_IFACE, "PropertiesChanged", "sa{sv}as")
    declare_signal(OBJECT_MANAGER_IFACE, "InterfacesAdded", "oa{sa{sv}}")
    declare_signal(OBJECT_MANAGER_IFACE, "InterfacesRemoved", "oas")
    mockobject.objects[MAIN_OBJ] = mock  # AddAdapter needs it, and dbusmock sets it after `load`.
    mock.AddTemplate("bluez5", {})
    mock.AddAdapter("hci0", "gateway")
    light_path = mock.AddDevice("hci0", "AA:BB:CC:DD:EE:01", "Dock Light")
    light = mockobject.objects[light_path]
    light.props[bluez5.DEVICE_IFACE] = {
        "Address": "AA:BB:CC:DD:EE:01",
        "Name": "Dock Light",
        "RSSI": dbus.Int16(-60),
        "Blocked": False,
        "Connected": False,
        "ServicesResolved": False,
        "ServiceData": dbus.Dictionary({expand_uuid("1828"): dbus.ByteArray(b"\x00\x2a")}, "sv"),
    }
    light.AddMethod(bluez5.DEVICE_IFACE, "Connect", "", "", connect_light)
    light.AddMethod(
        bluez5.DEVICE_IFACE, "Disconnect", "", "", lambda _: set_connected(light, False)
    )
    add_proxy_service(mock, light_path)
