from datetime import datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.database import Base, UserForeignKey, UuidPrimaryKey


class ProblemReport(Base):
    __tablename__ = "problem_reports"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    event_id: Mapped[int] = mapped_column(BigInteger)
    message: Mapped[str]
    # Relative to the upload directory.
    screenshot_path: Mapped[str | None]
    created_at: Mapped[datetime]
