from eavelight.accounts.routes import blueprint as accounts
from eavelight.activity.routes import blueprint as activity
from eavelight.addresses.routes import blueprint as addresses
from eavelight.commands.routes import blueprint as commands
from eavelight.configurations.routes import blueprint as configurations
from eavelight.console.routes import blueprint as console
from eavelight.devices.routes import blueprint as devices
from eavelight.effects.routes import blueprint as effects
from eavelight.gateways.routes import blueprint as gateways
from eavelight.groups.routes import blueprint as groups
from eavelight.health.routes import blueprint as health
from eavelight.hooks.routes import blueprint as hooks
from eavelight.integrations.routes import blueprint as integrations
from eavelight.keys.routes import blueprint as keys
from eavelight.members.routes import blueprint as members
from eavelight.networks.routes import blueprint as networks
from eavelight.notifications.routes import blueprint as notifications
from eavelight.photos.routes import blueprint as photos
from eavelight.scenes.routes import blueprint as scenes
from eavelight.schedules.routes import blueprint as schedules
from eavelight.status.routes import blueprint as status
from eavelight.sync.routes import blueprint as sync

BLUEPRINTS = [
    accounts,
    activity,
    addresses,
    commands,
    configurations,
    console,
    devices,
    effects,
    gateways,
    groups,
    health,
    hooks,
    integrations,
    keys,
    members,
    networks,
    notifications,
    photos,
    scenes,
    schedules,
    status,
    sync,
]
