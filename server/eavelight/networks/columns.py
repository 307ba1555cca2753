from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import mapped_column

NetworkId = Annotated[UUID, mapped_column(ForeignKey("networks.id", ondelete="CASCADE"))]
