from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.database.base import Base, get_current_time
from eavelight.integrations.schemas import IntegrationKind
from eavelight.networks.columns import NetworkId

# Lets a log filter recognize a token wherever it appears.
HOOK_TOKEN_PREFIX = "hook_"


class IntegrationRow(Base):
    __tablename__ = "integrations"

    network_id: Mapped[NetworkId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[IntegrationKind]
    token_hash: Mapped[str] = mapped_column(unique=True)
    token_ref: Mapped[str]
    # The user who was shown the current token.
    issuer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime | None]
