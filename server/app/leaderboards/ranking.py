"""Leaderboard statements. Building one costs more than running it, so each is built once."""

from dataclasses import dataclass
from enum import Enum, auto
from functools import cache

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Tuple,
    bindparam,
    distinct,
    exists,
    func,
    select,
    tuple_,
)

from app.courses.models import CourseTime
from app.database import AnySelect
from app.riders.queries import VIEWER_ID, select_followee_ids, select_hidden_user_ids
from app.runs.models import Run
from app.runs.queries import select_public_runs
from app.runs.sport import Sport


class RankedValue(Enum):
    TOP_SPEED = auto()
    MOVING_TIME = auto()
    COURSE_TIME = auto()


@dataclass(frozen=True)
class Ranking:
    """The shape of a leaderboard. Its statements take `viewer_id`, and `spot_id` or `course_id`."""

    value: RankedValue
    sport: Sport | None = None
    friends: bool = False
    best_per_rider: bool = False


@cache
def select_page(ranking: Ranking) -> AnySelect:
    """`row_count` entries from `offset` on, with their runs."""
    entries = select_visible_entries(ranking).subquery()
    page = select(entries).order_by(*get_sort_key(entries).clauses)
    if ranking.best_per_rider:
        others = select_all_entries(ranking).subquery()
        has_better_entry = exists().where(
            others.c.owner_id == entries.c.owner_id, get_sort_key(others) < get_sort_key(entries)
        )
        page = page.where(~has_better_entry)
    return join_public_runs(page.offset(bindparam("offset")).limit(bindparam("row_count")))


@cache
def select_own_entry(ranking: Ranking) -> AnySelect:
    """The viewer's best entry, with its run and `rank`."""
    entries = select_all_entries(ranking).filter_by(owner_id=VIEWER_ID)
    # Materialized, so that PostgreSQL looks the entries up instead of walking the whole ranking.
    own_entries = entries.cte().prefix_with("MATERIALIZED")
    best = select(own_entries).order_by(*get_sort_key(own_entries).clauses).limit(1).subquery()
    return join_public_runs(select(best, build_rank(ranking, best)))


@cache
def select_run_rank(ranking: Ranking) -> AnySelect:
    """The rank of `run_id`."""
    entries = select_all_entries(ranking).subquery()
    return select(build_rank(ranking, entries)).where(entries.c.run_id == bindparam("run_id"))


def select_all_entries(ranking: Ranking) -> AnySelect:
    """The lowest `score` ranks first: it is the time, or the negated speed."""
    entries: AnySelect
    if ranking.value is RankedValue.COURSE_TIME:
        entries = select(
            CourseTime.run_id,
            CourseTime.owner_id,
            CourseTime.started_at,
            CourseTime.time_s.label("value"),
            CourseTime.time_s.label("score"),
        ).where(CourseTime.course_id == bindparam("course_id"))
    else:
        is_speed = ranking.value is RankedValue.TOP_SPEED
        value = Run.max_speed_mps if is_speed else Run.moving_time_s
        entries = select(
            Run.id.label("run_id"),
            Run.owner_id,
            Run.started_at,
            value.label("value"),
            (-value if is_speed else value).label("score"),
        ).where(Run.spot_id == bindparam("spot_id"))
    return entries.filter_by(sport=ranking.sport.value) if ranking.sport else entries


def select_visible_entries(ranking: Ranking) -> AnySelect:
    entries = select_all_entries(ranking)
    owner_id = entries.selected_columns.owner_id
    if ranking.friends:
        friend_ids = select_followee_ids(VIEWER_ID).union_all(select(VIEWER_ID))
        return entries.where(owner_id.in_(friend_ids))
    return entries.where(owner_id.not_in(select_hidden_user_ids(VIEWER_ID)))


def get_sort_key(entries: FromClause) -> Tuple:
    return tuple_(entries.c.score, entries.c.started_at, entries.c.run_id)


def build_rank(ranking: Ranking, entry: FromClause) -> ColumnElement[int]:
    others = select_visible_entries(ranking).subquery()
    count = func.count(distinct(others.c.owner_id)) if ranking.best_per_rider else func.count()
    rank = select(count + 1).where(get_sort_key(others) < get_sort_key(entry))
    return rank.correlate(entry).label("rank")


def join_public_runs(entry_statement: AnySelect) -> AnySelect:
    """Add the run's fields after the entries are limited, so that only those runs are read."""
    entries = entry_statement.subquery()
    return (
        select_public_runs()
        .add_columns(entries)
        .join_from(Run, entries, entries.c.run_id == Run.id)
        .order_by(*get_sort_key(entries).clauses)
    )
