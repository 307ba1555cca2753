from eavelight.configurations.models import ConfigurationRow
from eavelight.configurations.schemas import DeviceConfiguration
from eavelight.devices.models import DeviceRow
from eavelight.devices.schemas import Device
from eavelight.effects.models import EffectRow
from eavelight.effects.schemas import Effect
from eavelight.groups.models import GroupRow
from eavelight.groups.schemas import Group
from eavelight.scenes.models import SceneRow
from eavelight.scenes.schemas import Scene
from eavelight.schedules.models import ScheduleRow
from eavelight.schedules.schemas import Schedule
from eavelight.sync.models import TombstoneRow
from eavelight.sync.repository import DeletableRepository, Repository
from eavelight.sync.schemas import Tombstone, TombstoneKind

configuration_repository = Repository(ConfigurationRow, DeviceConfiguration)
device_repository = DeletableRepository(DeviceRow, Device, TombstoneKind.DEVICE)
effect_repository = DeletableRepository(EffectRow, Effect, TombstoneKind.EFFECT)
group_repository = DeletableRepository(GroupRow, Group, TombstoneKind.GROUP)
scene_repository = DeletableRepository(SceneRow, Scene, TombstoneKind.SCENE)
schedule_repository = DeletableRepository(ScheduleRow, Schedule, TombstoneKind.SCHEDULE)
tombstone_repository = Repository(TombstoneRow, Tombstone)
