from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import FromClause, Tuple, distinct, exists, func, literal, select, tuple_

from app.courses.models import CourseTime
from app.database import AnySelect
from app.leaderboards.schemas import LeaderboardMetric, LeaderboardQuery
from app.riders.queries import select_followee_ids, select_hidden_user_ids
from app.runs.models import Run


def get_sort_key(entries: FromClause) -> Tuple:
    return tuple_(entries.c.score, entries.c.started_at, entries.c.run_id)


@dataclass(frozen=True)
class Ranking:
    """Builds the statements of one leaderboard as one viewer sees it.

    An entry has `run_id`, `owner_id`, `started_at`, `value` and `score`. The lowest score ranks
    first: it is the time, or the negated speed.
    """

    viewer_id: UUID
    spot_id: UUID
    query: LeaderboardQuery

    def select_ranked_entries(self) -> AnySelect:
        entries = self._select_entries().subquery()
        statement = select(entries).order_by(*get_sort_key(entries).clauses)
        if self.query.best_per_rider:
            others = self._select_entries_of_all_riders().subquery()
            has_better_entry = exists().where(
                others.c.owner_id == entries.c.owner_id,
                get_sort_key(others) < get_sort_key(entries),
            )
            statement = statement.where(~has_better_entry)
        return statement

    def select_best_entry(self, **column_values: UUID) -> AnySelect:
        """The best entry whose columns equal `column_values`, with its `rank`."""
        entries = self._select_entries().subquery()
        # Materialized, so that PostgreSQL looks the entries up instead of walking the ranking.
        matches = select(entries).filter_by(**column_values).cte().prefix_with("MATERIALIZED")
        best = select(matches).order_by(*get_sort_key(matches).clauses).limit(1).subquery()

        others = self._select_entries().subquery()
        entry_count = (
            func.count(distinct(others.c.owner_id)) if self.query.best_per_rider else func.count()
        )
        rank = select(entry_count + 1).where(get_sort_key(others) < get_sort_key(best))
        return select(best, rank.correlate(best).label("rank"))

    def _select_entries(self) -> AnySelect:
        entries = self._select_entries_of_all_riders()
        owner_id = entries.selected_columns.owner_id
        if self.query.friends:
            viewer_id = select(literal(self.viewer_id))
            return entries.where(
                owner_id.in_(select_followee_ids(self.viewer_id).union_all(viewer_id))
            )
        return entries.where(owner_id.not_in(select_hidden_user_ids(self.viewer_id)))

    def _select_entries_of_all_riders(self) -> AnySelect:
        """The entries of every rider in the query's sport."""
        entries: AnySelect
        if self.query.is_course_ranking:
            entries = select(
                CourseTime.run_id,
                CourseTime.owner_id,
                CourseTime.started_at,
                CourseTime.time_s.label("value"),
                CourseTime.time_s.label("score"),
            ).where(CourseTime.course_id == self.query.course_id)
        else:
            is_speed = self.query.by is LeaderboardMetric.SPEED
            value = Run.max_speed_mps if is_speed else Run.moving_time_s
            entries = select(
                Run.id.label("run_id"),
                Run.owner_id,
                Run.started_at,
                value.label("value"),
                (-value if is_speed else value).label("score"),
            ).where(Run.spot_id == self.spot_id)
        return entries.filter_by(sport=self.query.sport.value) if self.query.sport else entries
