from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, UuidPrimaryKey


class Spot(Base):
    """Whoever changes a spot's runs or courses holds its row lock."""

    __tablename__ = "spots"
    __table_args__ = (
        Index(None, "x_m", "y_m", "z_m"),
        Index(None, "run_count", "id"),
        Index(None, "country_code", "run_count", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    normalized_name: Mapped[str] = mapped_column(index=True)
    country_code: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    # The same position in Earth-centred coordinates, for distance queries.
    x_m: Mapped[float]
    y_m: Mapped[float]
    z_m: Mapped[float]
    thumbnail: Mapped[str]
    run_count: Mapped[int]
    best_time_s: Mapped[float]
    best_speed_mps: Mapped[float]
