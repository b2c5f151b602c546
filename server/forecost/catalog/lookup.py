"""Access to the catalog by code. Lists of services are ordered most common first."""

from forecost.catalog.loading import load_groups, load_services, load_specialties
from forecost.catalog.models import Service, ServiceGroup, Specialty
from forecost.errors import NotFoundError

_SERVICES = {service.code: service for service in load_services()}
_GROUPS = {group.code: group for group in load_groups()}
_SPECIALTIES = {specialty.code: specialty for specialty in load_specialties()}


def list_services() -> list[Service]:
    return list(_SERVICES.values())


def get_service(code: str) -> Service:
    service = find_service(code)
    if service is None:
        raise NotFoundError("service")
    return service


def find_service(code: str) -> Service | None:
    return _SERVICES.get(code)


def list_groups() -> list[ServiceGroup]:
    return list(_GROUPS.values())


def find_group(code: str) -> ServiceGroup | None:
    return _GROUPS.get(code)


def list_group_services(group_code: str) -> list[Service]:
    return [service for service in _SERVICES.values() if service.group_code == group_code]


def list_specialties() -> list[Specialty]:
    return list(_SPECIALTIES.values())


def find_specialty(code: str) -> Specialty | None:
    return _SPECIALTIES.get(code)
