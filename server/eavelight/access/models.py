from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from eavelight.database.base import Base, get_current_time


class IdempotencyKeyRow(Base):
    """A completed write. The response columns are null only within the write's transaction."""

    __tablename__ = "idempotency_keys"

    caller_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_line: Mapped[str]
    response_status: Mapped[int | None]
    encrypted_response_body: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
