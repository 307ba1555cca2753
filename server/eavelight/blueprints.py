from eavelight.accounts.routes import blueprint as accounts
from eavelight.activity.routes import blueprint as activity
from eavelight.addresses.routes import blueprint as addresses
from eavelight.configurations.routes import blueprint as configurations
from eavelight.console.routes import blueprint as console
from eavelight.devices.routes import blueprint as devices
from eavelight.effects.routes import blueprint as effects
from eavelight.groups.routes import blueprint as groups
from eavelight.health.routes import blueprint as health
from eavelight.keys.routes import blueprint as keys
from eavelight.networks.routes import blueprint as networks
from eavelight.scenes.routes import blueprint as scenes
from eavelight.schedules.routes import blueprint as schedules
from eavelight.status.routes import blueprint as status
from eavelight.sync.routes import blueprint as sync

BLUEPRINTS = [
    accounts,
    activity,
    addresses,
    configurations,
    console,
    devices,
    effects,
    groups,
    health,
    keys,
    networks,
    scenes,
    schedules,
    status,
    sync,
]
