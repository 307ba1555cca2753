from enum import StrEnum, auto


class Role(StrEnum):
    OWNER = auto()
    INSTALLER = auto()
    MEMBER = auto()


class Permission(StrEnum):
    CONTROL = auto()  # Lights, scenes, effects and schedules
    COMMISSION = auto()  # Add, rename and replace devices; groups, zones, location; device keys
    MANAGE = auto()  # Remove devices; people, gateway, integrations; rename or delete the network
