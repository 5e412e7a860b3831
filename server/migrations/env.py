from alembic import context
from sqlalchemy import NullPool, create_engine

from app.config import DatabaseSettings
from app.database import parse_database_url
from app.models import Base

engine = create_engine(parse_database_url(DatabaseSettings().database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
