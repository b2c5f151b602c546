from pydantic import Field

from forecost.api import ApiModel, Money, Page, TextInput


class InsurerQuery(ApiModel):
    q: TextInput = ""


class InsurerResponse(ApiModel):
    id: str
    name: str


class InsurerPage(Page):
    items: list[InsurerResponse]


class PlanQuery(ApiModel):
    q: TextInput = ""
    """Part of a plan's name or id."""
    year: int | None = Field(default=None, ge=2000, le=2100)
    """The plan year. Defaults to the current calendar year."""


class PlanResponse(ApiModel):
    id: str
    name: str
    year: int
    deductible: Money | None
    oop_max: Money | None


class PlanPage(Page):
    items: list[PlanResponse]
