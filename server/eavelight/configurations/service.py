from eavelight.access.permissions import NetworkAccess
from eavelight.configurations.schemas import DeviceConfiguration
from eavelight.devices.schemas import DeviceCreate
from eavelight.errors.exceptions import InvalidFieldsError
from eavelight.keys.refresh import advance_key_refresh
from eavelight.networks.models import NetworkRow
from eavelight.schemas import MIN_TIMESTAMP
from eavelight.sync.merging import is_superseded
from eavelight.sync.repositories import configuration_repository

# The other fields change only through messages that need the device key.
APPLICATION_KEY_FIELDS = {
    "acknowledged_at",
    "controller_id",
    "schedule_failure_count",
    "schedule_fingerprints",
    "schedule_table",
    "schedule_valid_until",
}


def build_initial_configuration(creation: DeviceCreate) -> DeviceConfiguration:
    return DeviceConfiguration(
        id=creation.id,
        acknowledged_at=MIN_TIMESTAMP,
        controller_id=None,
        key_generation=creation.key_generation,
        key_phase=creation.key_phase,
        completed_steps=[],
        is_set_up=False,
        group_addresses=[],
        rejected_group_addresses=[],
        schedule_fingerprints=[],
        schedule_valid_until=None,
        schedule_failure_count=0,
        schedule_table=None,
    )


def check_key_generations(network: NetworkRow, list_name: str, generations: list[int]) -> None:
    for index, generation in enumerate(generations):
        if generation > network.key_generation:
            message = f"keyGeneration must be at most {network.key_generation}"
            raise InvalidFieldsError({f"{list_name}.{index}.keyGeneration": message})


def save_configurations(access: NetworkAccess, reports: list[DeviceConfiguration]) -> None:
    """Keep each device's latest acknowledgment. Reports about deleted devices are ignored."""
    network = access.network
    check_key_generations(network, "configurations", [report.key_generation for report in reports])
    configurations = configuration_repository.find_by_ids(
        network, [report.id for report in reports]
    )

    changed_ids = set()
    for report in reports:
        stored = configurations.get(report.id)
        if stored is None or not is_superseded(stored.acknowledged_at, report.acknowledged_at):
            continue
        merged = report if access.has_device_keys else merge_schedule_fields(stored, report)
        if merged != stored:
            configurations[report.id] = merged
            changed_ids.add(report.id)
    configuration_repository.save_all(
        network, [configurations[device_id] for device_id in changed_ids]
    )
    advance_key_refresh(network)


def merge_schedule_fields(
    stored: DeviceConfiguration, report: DeviceConfiguration
) -> DeviceConfiguration:
    changes = report.model_dump(include=APPLICATION_KEY_FIELDS, by_alias=False)
    return stored.model_copy(update=changes)
