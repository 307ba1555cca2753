from sqlalchemy.orm import Mapped, mapped_column

from eavelight.database.base import Base
from eavelight.networks.columns import NetworkId


class PhotoRow(Base):
    """Stored in the database, so that every process serves it and one backup includes it."""

    __tablename__ = "photos"

    network_id: Mapped[NetworkId] = mapped_column(primary_key=True)
    jpeg: Mapped[bytes]
